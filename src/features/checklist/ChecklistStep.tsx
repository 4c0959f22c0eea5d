import { StyleSheet, View } from 'react-native';

import { setAnswer, type ChecklistAnswer, type ChecklistItemId } from '../../domain/checklist';
import type { Report } from '../../domain/report';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasWriteFailed } from '../../store/reports/reportSelectors';
import { editReport } from '../../store/reports/saveThunks';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Pill } from '../../ui/Pill';
import { SegmentBar } from '../../ui/SegmentBar';
import { SplitRow } from '../../ui/SplitRow';
import { describeChecklist, getItemTone } from './checklistWording';
import { LiveCheckStep } from './LiveCheckStep';
import { LookupStep } from './LookupStep';

type Props = {
  report: Report;
  itemId: ChecklistItemId;
  /** Receives the next unanswered item, or `undefined` after the last. */
  onNext: (itemId: ChecklistItemId | undefined) => void;
};

/** One item of the checklist, under its position in the list. */
export function ChecklistStep({ report, itemId, onNext }: Props) {
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector((state) => selectHasWriteFailed(state, report.id));
  const descriptions = describeChecklist(report);
  const itemIndex = descriptions.findIndex(({ item }) => item.id === itemId);
  const description = descriptions[itemIndex];
  if (!description) throw new Error(`No checklist item ${itemId} on ${report.snapshot.platform}`);
  const { item, answer, pill } = description;
  const position = `${itemIndex + 1} of ${descriptions.length}`;

  function saveAnswer(nextAnswer: ChecklistAnswer | null) {
    if (!nextAnswer && !answer) return;
    void dispatch(
      editReport(report.id, (current) => ({
        ...current,
        checklist: setAnswer(current.checklist, itemId, nextAnswer),
      })),
    );
  }

  function handleNext() {
    onNext(descriptions.slice(itemIndex + 1).find((later) => !later.answer)?.item.id);
  }

  function handleLookupAnswer(nextAnswer: ChecklistAnswer | null) {
    saveAnswer(nextAnswer);
    handleNext();
  }

  return (
    <>
      <View style={styles.progress}>
        <SegmentBar
          tones={descriptions.map((other) =>
            other === description ? 'accent' : getItemTone(other),
          )}
        />
        <SplitRow style={styles.caption}>
          <AppText variant="caption" tone="neutral">
            {/* A look-up has its title as the headline. */}
            {item.kind === 'live' ? `${position}: ${item.title}` : position}
          </AppText>
          {answer && <Pill {...pill} />}
        </SplitRow>
        {hasWriteFailed && (
          <AppText role="alert" variant="caption" tone="danger">
            Could not save. Your answers are kept for now; go back to retry.
          </AppText>
        )}
      </View>
      {item.kind === 'live' ? (
        <LiveCheckStep
          key={itemId}
          description={description}
          onAnswer={saveAnswer}
          onNext={handleNext}
        />
      ) : (
        <LookupStep key={itemId} report={report} lookup={item} onAnswer={handleLookupAnswer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  // The height of a pill, so that the page does not move when one appears.
  caption: { minHeight: spacing.xxl, marginTop: spacing.xs },
});
