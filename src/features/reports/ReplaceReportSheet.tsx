import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ReportSummary } from '../../domain/reportSummary';
import { useAppSelector } from '../../store/hooks';
import { selectSummaries } from '../../store/reports/reportSelectors';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { DoubleTapGuard } from '../../ui/DoubleTapGuard';
import { ReportCard } from './ReportCard';
import { ReportPickerList } from './ReportPickerList';

type Props = { onConfirm: (deletedReportId: string) => void; onClose: () => void };

/** Picks and confirms the saved report to delete. Both steps share one modal. */
export function ReplaceReportSheet({ onConfirm, onClose }: Props) {
  const summaries = useAppSelector(selectSummaries);
  const [selection, setSelection] = useState<ReportSummary | null>(null);

  if (selection) {
    return (
      <Sheet
        title="Delete this report?"
        onClose={onClose}
        footer={
          <DoubleTapGuard style={styles.actions}>
            <Button
              variant="danger"
              label="Delete and save"
              onPress={() => onConfirm(selection.id)}
            />
            <Button variant="secondary" label="Choose another" onPress={() => setSelection(null)} />
          </DoubleTapGuard>
        }
      >
        <ReportCard summary={selection} />
        <AppText tone="neutral">Your new report takes its place. This cannot be undone.</AppText>
      </Sheet>
    );
  }
  return (
    <Sheet title="Choose a report to delete" onClose={onClose} isScrollable={false}>
      <ReportPickerList summaries={summaries ?? []} onSelect={setSelection} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
