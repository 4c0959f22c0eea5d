import { StyleSheet, View } from 'react-native';

import { radius, spacing, type typography } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';

const NO_BREAK_SPACE = '\u00A0';

type Props = { variant: keyof typeof typography; width: number };

/** Takes the height of one line of `variant` at any text size, so nothing moves when it loads. */
export function Skeleton({ variant, width }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.line, variant === 'badge' && styles.pill, { width }]}>
      <View style={styles.fill} />
      <AppText variant={variant}>{NO_BREAK_SPACE}</AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    line: { maxWidth: '100%' },
    pill: { paddingVertical: spacing.xs },
    fill: {
      position: 'absolute',
      top: 2,
      right: 0,
      bottom: 2,
      left: 0,
      borderRadius: radius.pill,
      backgroundColor: palette.surfaceRaised,
    },
  }),
);
