import { StyleSheet, View } from 'react-native';

import { MAX_ROW_TITLE_SCALE, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Pill } from '../../ui/Pill';
import { SplitRow } from '../../ui/SplitRow';
import { Touchable } from '../../ui/Touchable';
import { TEST_ICONS } from '../results/resultAppearance';
import { formatMethodAndDuration, type ResultDescription } from '../results/resultWording';
import { ResultEvidence } from './ResultEvidence';

type Props = { description: ResultDescription; onOpenHistory: () => void; onEditNote: () => void };

export function ResultRow({ description, onOpenHistory, onEditNote }: Props) {
  const styles = useStyles();
  const { testId, title, pill, note } = description;
  return (
    <View>
      <Touchable
        accessibilityHint="Opens this test’s history"
        onPress={onOpenHistory}
        style={styles.row}
      >
        <IconTile icon={TEST_ICONS[testId]} tone={pill.tone} />
        <View style={styles.content}>
          <SplitRow>
            <View style={styles.title}>
              <AppText variant="strong" maxFontSizeMultiplier={MAX_ROW_TITLE_SCALE}>
                {title}
              </AppText>
              <Icon name="chevron-forward" size={16} />
            </View>
            <Pill {...pill} />
          </SplitRow>
          <View style={styles.details}>
            <AppText variant="caption" tone="neutral">
              {formatMethodAndDuration(description)}
            </AppText>
            <ResultEvidence description={description} />
            {note !== null && note !== '' && (
              <View style={styles.note}>
                <AppText variant="caption">{note}</AppText>
              </View>
            )}
          </View>
        </View>
      </Touchable>
      {/* A sibling of the row, since screen readers cannot reach a button inside a group. */}
      {note !== null && (
        <Touchable
          aria-label={`${note ? 'Edit' : 'Add'} ${title} note`}
          onPress={onEditNote}
          style={styles.noteButton}
        >
          <Icon name="create-outline" size={18} tone={note ? 'accent' : 'neutral'} />
        </Touchable>
      )}
    </View>
  );
}

// The part of the row that the note button's glyph needs.
const NOTE_GLYPH_SPACE = 28;

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
    title: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    content: { flex: 1 },
    details: {
      minHeight: NOTE_GLYPH_SPACE,
      gap: spacing.xs,
      paddingRight: NOTE_GLYPH_SPACE,
    },
    note: {
      marginTop: spacing.xs,
      paddingLeft: spacing.sm,
      borderLeftWidth: 2,
      borderLeftColor: palette.accent.border,
    },
    noteButton: {
      position: 'absolute',
      right: -spacing.sm,
      bottom: 0,
      alignItems: 'center',
      justifyContent: 'center',
    },
  }),
);
