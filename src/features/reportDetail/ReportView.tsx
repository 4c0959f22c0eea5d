import { useState } from 'react';

import type { Report } from '../../domain/report';
import { AppText } from '../../ui/AppText';
import { ChecklistLink, ChecklistSection } from '../checklist/ChecklistSection';
import { DISCLAIMER } from '../results/reportWording';
import { createEditableField, type FieldId } from './editableFields';
import { FieldEditor } from './FieldEditor';
import { NoteSection } from './NoteSection';
import { RelatedReportsSection } from './RelatedReportsSection';
import { ReportActions } from './ReportActions';
import { ReportPage } from './ReportPage';
import { ResultsSection } from './ResultsSection';
import { SnapshotSection } from './SnapshotSection';
import { SummaryCard } from './SummaryCard';
import { useDeleteButton } from './useDeleteButton';

type Props = { report: Report };

export function ReportView({ report }: Props) {
  const [editedFieldId, setEditedFieldId] = useState<FieldId | null>(null);
  useDeleteButton(report.id);

  return (
    <>
      <ReportPage report={report}>
        <SummaryCard report={report} onEditTitle={() => setEditedFieldId('title')}>
          <ReportActions report={report} />
        </SummaryCard>
        {/* A buyer runs the full check, whose results would push the link far down. */}
        {report.kind === 'full' && <ChecklistLink report={report} />}
        <RelatedReportsSection report={report} />
        <ResultsSection
          plannedTestIds={report.plannedTestIds}
          results={report.results}
          onEditNote={setEditedFieldId}
        />
        {report.kind !== 'full' && <ChecklistLink report={report} />}
        <ChecklistSection report={report} />
        <NoteSection note={report.note} onEdit={() => setEditedFieldId('note')} />
        <SnapshotSection snapshot={report.snapshot} connectivity={report.connectivity} />
        <AppText variant="caption" tone="neutral" isCentered>
          {DISCLAIMER}
        </AppText>
      </ReportPage>
      {editedFieldId && (
        <FieldEditor
          reportId={report.id}
          field={createEditableField(report, editedFieldId)}
          onClose={() => setEditedFieldId(null)}
        />
      )}
    </>
  );
}
