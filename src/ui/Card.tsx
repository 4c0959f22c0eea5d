import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, type Tone } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

type Props = { children: ReactNode; tone?: Tone; style?: StyleProp<ViewStyle> };

export function Card({ children, tone, style }: Props) {
  const palette = usePalette();
  const colors = tone
    ? { backgroundColor: palette[tone].tint, borderColor: palette[tone].border }
    : { backgroundColor: palette.surface, borderColor: palette.border };
  return <View style={[styles.card, colors, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.card, borderWidth: 1 },
});
