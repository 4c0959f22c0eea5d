import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { radius, sizes, spacing, typography } from '../theme/tokens';
import { createStyleHook, usePalette } from '../theme/usePalette';

type Props = TextInputProps & { label: string; ref?: Ref<TextInput> };

export function TextField({ label, style, ...props }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.textMuted}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    input: {
      minHeight: sizes.button,
      padding: spacing.md,
      borderRadius: radius.tile,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surfaceRaised,
      color: palette.text,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.strong.fontSize,
    },
    multiline: { height: 2 * sizes.button, textAlignVertical: 'top' },
  }),
);
