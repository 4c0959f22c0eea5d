import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { SplitRow } from './SplitRow';
import { TextButton } from './TextButton';

type Props = {
  label: string;
  value: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
};

export function ValueRow({ label, value, action }: Props) {
  return (
    <View style={styles.row}>
      <View accessible style={styles.pair}>
        <SplitRow>
          <AppText tone="neutral">{label}</AppText>
          <AppText variant="bodyStrong" style={styles.value}>
            {value}
          </AppText>
        </SplitRow>
      </View>
      {action && (
        <View style={styles.action}>
          <TextButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  pair: { flex: 1, paddingVertical: spacing.md },
  value: { flexShrink: 1 },
  action: { maxWidth: '50%', marginLeft: spacing.xs, marginRight: -spacing.sm },
});
