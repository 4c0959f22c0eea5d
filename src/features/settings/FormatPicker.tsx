import { StyleSheet, View } from 'react-native';

import type { ExportFormat } from '../../domain/settings';
import { radius, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const OPTIONS: { format: ExportFormat; label: string }[] = [
  { format: 'pdf', label: 'PDF' },
  { format: 'text', label: 'Text' },
];

type Props = { selectedFormat: ExportFormat; onSelect: (format: ExportFormat) => void };

export function FormatPicker({ selectedFormat, onSelect }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Report format" style={styles.group}>
      {OPTIONS.map(({ format, label }) => {
        const isSelected = format === selectedFormat;
        return (
          <Touchable
            key={format}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(format)}
            style={[styles.option, isSelected && styles.selected]}
          >
            {isSelected && <Icon name="checkmark" size={18} tone="accent" />}
            <AppText variant="bodyStrong" tone={isSelected ? 'accent' : 'neutral'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    group: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.md },
    option: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: radius.tile,
      borderWidth: 1,
      borderColor: palette.border,
    },
    selected: { borderColor: palette.accent.border, backgroundColor: palette.accent.tint },
  }),
);
