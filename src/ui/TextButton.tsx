import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, spacing, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  /** For screen readers, when `label` needs its surroundings to make sense. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
};

export function TextButton({
  label,
  onPress,
  icon,
  tone = 'accent',
  accessibilityLabel = label,
  isDisabled = false,
}: Props) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText variant="bodyStrong" tone={tone} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
