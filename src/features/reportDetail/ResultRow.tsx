import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Pill } from '../../ui/Pill';
import { SplitRow } from '../../ui/SplitRow';
import { Touchable } from '../../ui/Touchable';
import { TEST_ICONS } from '../results/resultAppearance';
import { formatMethodAndDuration, type ResultDescription } from '../results/resultWording';
import { ResultEvidence } from './ResultEvidence';

type Props = { description: ResultDescription; onEditNote: () => void };

export function ResultRow({ description, onEditNote }: Props) {
  const { testId, title, pill, note } = description;
  return (
    <View>
      <View accessible style={styles.row}>
        <IconTile icon={TEST_ICONS[testId]} tone={pill.tone} />
        <View style={styles.content}>
          <SplitRow>
            <AppText variant="strong">{title}</AppText>
            <Pill {...pill} />
          </SplitRow>
          <View style={styles.details}>
            <AppText variant="caption" tone="neutral">
              {formatMethodAndDuration(description)}
            </AppText>
            <ResultEvidence description={description} />
          </View>
        </View>
      </View>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1 },
  details: {
    minHeight: spacing.xxl + spacing.xs,
    gap: spacing.xs,
    paddingRight: sizes.touchTarget - spacing.md,
  },
  noteButton: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
