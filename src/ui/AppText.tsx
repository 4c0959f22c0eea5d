import { StyleSheet, Text, type TextProps } from 'react-native';

import { typography, type Tone } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

// Titles are large already; doubling them would break words on a narrow phone.
const MAX_TITLE_SCALE = 1.5;
const MAX_TEXT_SCALE = 2;

type Props = TextProps & {
  variant?: keyof typeof typography;
  /** `neutral` is muted text. The default is the primary text colour. */
  tone?: Tone;
  isCentered?: boolean;
  /** Fixed-width digits, for numbers that change while on screen. */
  isTabular?: boolean;
};

export function AppText({ variant = 'body', tone, isCentered, isTabular, style, ...props }: Props) {
  const palette = usePalette();
  const isTitle = variant === 'title' || variant === 'heading';
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_SCALE : MAX_TEXT_SCALE}
      style={[
        typography[variant],
        { color: tone ? palette[tone].text : palette.text },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
