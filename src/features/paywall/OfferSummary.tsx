import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { PRO_BENEFITS } from './paywallWording';

type Props = { reasonText: string };

export function OfferSummary({ reasonText }: Props) {
  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="title">
        Check everything with Pro
      </AppText>
      <AppText tone="neutral" style={styles.reason}>
        {reasonText}
      </AppText>
      {PRO_BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark-circle" tone="success" />
          <AppText style={styles.benefitText}>{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  reason: { marginBottom: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  benefitText: { flex: 1 },
});
