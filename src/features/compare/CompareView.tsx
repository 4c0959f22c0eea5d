import { useState } from 'react';

import { compareReports, findDefaultBaseline } from '../../domain/comparison';
import type { Report } from '../../domain/report';
import type { ReportSummary } from '../../domain/reportSummary';
import { Button } from '../../ui/Button';
import { Halo } from '../../ui/Halo';
import { Headline } from '../../ui/Headline';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Sheet } from '../../ui/Sheet';
import { ReportLoader } from '../reports/ReportLoader';
import { ReportPickerList } from '../reports/ReportPickerList';
import { ComparisonHeader } from './ComparisonHeader';
import { ComparisonRows } from './ComparisonRows';

const MISSING_PARENT_TITLE = 'The original report is gone';

const EMPTY_MESSAGES = {
  only_report: {
    title: 'Nothing to compare yet',
    body: 'There is no other saved report. Run the same tests again later to see what changed.',
  },
  no_earlier_report: {
    title: 'No earlier report',
    body: 'No report before this one has a result for the same tests. You can choose another.',
  },
  missing_parent: {
    title: MISSING_PARENT_TITLE,
    body: 'It was deleted or can’t be read, and no other earlier report has the same tests.',
  },
  unreadable: {
    title: 'Can’t read the other report',
    body: 'Its file is damaged or missing. This report is not affected.',
  },
};

type Props = { report: Report; summaries: ReportSummary[] };

export function CompareView({ report, summaries }: Props) {
  // Chosen once: an unreadable report leaves the index, and another must not replace it unnoticed.
  const [defaultId] = useState(() => findDefaultBaseline(report, summaries)?.id ?? null);
  const [otherId, setOtherId] = useState(defaultId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const candidates = summaries.filter(({ id }) => id !== report.id);
  const isParentMissing = report.parentReportId !== null && defaultId !== report.parentReportId;

  const openPicker = () => setIsPickerOpen(true);

  function handleSelect({ id }: ReportSummary) {
    setOtherId(id);
    setIsPickerOpen(false);
  }

  function renderEmptyPage(reason: keyof typeof EMPTY_MESSAGES) {
    return (
      <Page
        isCentered
        footer={candidates.length > 0 && <Button label="Choose a report" onPress={openPicker} />}
      >
        <Halo icon="git-compare-outline" tone={reason === 'unreadable' ? 'warning' : 'accent'} />
        <Headline {...EMPTY_MESSAGES[reason]} />
      </Page>
    );
  }

  function renderComparison(otherReport: Report) {
    const comparison = compareReports(report, otherReport);
    return (
      <Page key={otherReport.id}>
        <ComparisonHeader
          comparison={comparison}
          changeableId={otherReport.id}
          onChange={openPicker}
        />
        {isParentMissing && otherId === defaultId && (
          <Notice
            icon="information-circle-outline"
            title={MISSING_PARENT_TITLE}
            body="This is the latest earlier report with the same tests."
          />
        )}
        <ComparisonRows tests={comparison.tests} />
      </Page>
    );
  }

  function getEmptyReason() {
    if (isParentMissing) return 'missing_parent';
    return candidates.length === 0 ? 'only_report' : 'no_earlier_report';
  }

  return (
    <>
      {otherId === null ? (
        renderEmptyPage(getEmptyReason())
      ) : (
        <ReportLoader reportId={otherId} missingView={renderEmptyPage('unreadable')}>
          {renderComparison}
        </ReportLoader>
      )}
      {isPickerOpen && (
        <Sheet title="Compare with" isScrollable={false} onClose={() => setIsPickerOpen(false)}>
          <ReportPickerList summaries={candidates} selectedId={otherId} onSelect={handleSelect} />
        </Sheet>
      )}
    </>
  );
}
