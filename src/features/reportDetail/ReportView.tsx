import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Report } from '../../domain/report';
import { useAppSelector } from '../../store/hooks';
import { selectSaveProblem } from '../../store/reports/reportSelectors';
import { AppText } from '../../ui/AppText';
import { Page } from '../../ui/Page';
import { ChecklistLink, ChecklistSection } from '../checklist/ChecklistSection';
import { ShareBar } from '../export/ShareBar';
import { isShareInProgress, useShareReport } from '../export/useShareReport';
import { SaveProblemNotice } from '../reports/SaveProblemNotice';
import { DISCLAIMER } from '../results/reportWording';
import {
  createNoteField,
  createResultNoteField,
  createTitleField,
  type EditableField,
} from './editableFields';
import { FieldEditor } from './FieldEditor';
import { NoteSection } from './NoteSection';
import { RelatedReportsSection } from './RelatedReportsSection';
import { ReportActions } from './ReportActions';
import { ResultsSection } from './ResultsSection';
import { SnapshotSection } from './SnapshotSection';
import { SummaryCard } from './SummaryCard';
import { useDeleteButton } from './useDeleteButton';

type Props = { report: Report };

export function ReportView({ report }: Props) {
  const { shareState, shareReport } = useShareReport(report);
  const [editedField, setEditedField] = useState<EditableField | null>(null);
  const hasWriteFailed = useAppSelector(
    (state) => selectSaveProblem(state, report.id) === 'write_failed',
  );
  useDeleteButton(report.id);

  return (
    <View style={[styles.view, isShareInProgress(shareState) && styles.inert]}>
      <Page
        // Remounting scrolls to the notice, which an edit further down would leave out of view.
        key={String(hasWriteFailed)}
        footer={<ShareBar shareState={shareState} onShare={(format) => void shareReport(format)} />}
      >
        <SaveProblemNotice reportId={report.id} />
        <SummaryCard report={report} onEditTitle={() => setEditedField(createTitleField(report))}>
          <ReportActions report={report} />
        </SummaryCard>
        {/* A buyer runs the full check, whose results would push the link far down. */}
        {report.kind === 'full' && <ChecklistLink report={report} />}
        <RelatedReportsSection report={report} />
        <ResultsSection
          report={report}
          onEditNote={(testId) => setEditedField(createResultNoteField(report, testId))}
        />
        {report.kind !== 'full' && <ChecklistLink report={report} />}
        <ChecklistSection report={report} />
        <NoteSection note={report.note} onEdit={() => setEditedField(createNoteField(report))} />
        <SnapshotSection report={report} />
        <AppText variant="caption" tone="neutral" isCentered>
          {DISCLAIMER}
        </AppText>
      </Page>
      {editedField && (
        <FieldEditor
          reportId={report.id}
          field={editedField}
          onClose={() => setEditedField(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  // iOS cannot present the share sheet while a Sheet is opening.
  inert: { pointerEvents: 'none' },
});
