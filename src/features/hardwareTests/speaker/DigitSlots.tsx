import { StyleSheet, View } from 'react-native';

import type { Digit } from '../../../services/audioService';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { createStyleHook } from '../../../theme/usePalette';
import { AppText } from '../../../ui/AppText';
import { DIGIT_COUNT } from './randomDigits';

type Props = { digits: Digit[] };

export function DigitSlots({ digits }: Props) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`Typed digits: ${digits.join(' ') || 'none'}`} style={styles.row}>
      {Array.from({ length: DIGIT_COUNT }, (_, index) => (
        <View key={index} style={[styles.slot, index === digits.length && styles.activeSlot]}>
          <AppText variant="title">{digits[index]}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    slot: {
      width: sizes.button,
      height: sizes.button,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.tile,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surfaceRaised,
    },
    activeSlot: { borderColor: palette.accent.text, backgroundColor: palette.accent.tint },
  }),
);
