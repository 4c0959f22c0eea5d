import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type PillProps = { label: string; tone?: Tone; icon?: IconName };

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const palette = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: palette[tone].tint }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="badge" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
