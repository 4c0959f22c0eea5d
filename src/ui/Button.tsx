import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, radius, sizes, spacing, type Palette } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'success' | 'danger';

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

function getColors(variant: Variant, palette: Palette) {
  switch (variant) {
    case 'primary':
      return { text: palette.onAccent, tint: palette.accent.text, border: palette.accent.text };
    case 'secondary':
      return { text: palette.text, tint: palette.surfaceRaised, border: palette.border };
    case 'success':
    case 'danger':
      return palette[variant];
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: Props) {
  const { text, tint, border } = getColors(variant, usePalette());
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: tint, borderColor: border },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={text} /> : icon && <Icon name={icon} color={text} />}
      <AppText variant="strong" isCentered style={[styles.label, { color: text }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
