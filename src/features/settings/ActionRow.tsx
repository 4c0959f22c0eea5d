import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MAX_ROW_TITLE_SCALE, spacing, type Tone } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Touchable } from '../../ui/Touchable';

type Props = {
  icon: IconName;
  label: string;
  caption?: string;
  onPress: () => void;
  tone?: Tone;
  /** Shows where the row leads. A row that acts in place has none. */
  trailingIcon?: IconName;
  isBusy?: boolean;
};

export function ActionRow({
  icon,
  label,
  caption,
  onPress,
  tone,
  trailingIcon,
  isBusy = false,
}: Props) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={caption}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.labels}>
        <AppText variant="strong" tone={tone} maxFontSizeMultiplier={MAX_ROW_TITLE_SCALE}>
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" tone="neutral">
            {caption}
          </AppText>
        )}
      </View>
      {isBusy && <ActivityIndicator color={palette.accent.text} />}
      {trailingIcon && <Icon name={trailingIcon} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  labels: { flex: 1 },
});
