import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Digit } from '../../../services/audioService';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { createStyleHook } from '../../../theme/usePalette';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Touchable } from '../../../ui/Touchable';
import { useIllustrationScale } from '../../../ui/useIllustrationScale';
import { DoubleTapGuard } from '../../../ui/DoubleTapGuard';

const DIGIT_ROWS: Digit[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const MAX_KEY_HEIGHT = 56;
const MAX_KEY_TEXT_SCALE = 1.5;

type KeyProps = { label: string; onPress: () => void; children: ReactNode };

function Key({ label, onPress, children }: KeyProps) {
  const styles = useStyles();
  const minHeight = Math.max(sizes.touchTarget, MAX_KEY_HEIGHT * useIllustrationScale());
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.key, { minHeight }]}>
      {children}
    </Touchable>
  );
}

type Props = { onDigit: (digit: Digit) => void; onDelete: () => void; onReplay: () => void };

/** A new `key` guards it against a double tap again. */
export function Keypad({ onDigit, onDelete, onReplay }: Props) {
  const styles = useStyles();
  const renderDigitKey = (digit: Digit) => (
    <Key key={digit} label={digit} onPress={() => onDigit(digit)}>
      <AppText variant="heading">{digit}</AppText>
    </Key>
  );
  return (
    <DoubleTapGuard style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Key label="Replay" onPress={onReplay}>
          <AppText variant="bodyStrong" tone="accent" maxFontSizeMultiplier={MAX_KEY_TEXT_SCALE}>
            Replay
          </AppText>
        </Key>
        {renderDigitKey('0')}
        <Key label="Delete digit" onPress={onDelete}>
          <Icon name="backspace-outline" size={24} />
        </Key>
      </View>
    </DoubleTapGuard>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    keypad: { alignSelf: 'stretch', gap: spacing.sm },
    row: { flexDirection: 'row', gap: spacing.sm },
    key: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
  }),
);
