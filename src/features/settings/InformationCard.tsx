import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import type { InformationSection } from './informationPages';

type Props = InformationSection;

export function InformationCard({ icon, heading, body }: Props) {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <AppText role="heading" variant="strong" style={styles.heading}>
          {heading}
        </AppText>
      </View>
      <AppText tone="neutral">{body}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
});
