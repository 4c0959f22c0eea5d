import { useNavigation } from '@react-navigation/native';

import type { Report } from '../../domain/report';
import type { ReportSummary } from '../../domain/reportSummary';
import type { StackNavigation } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectRerunSummaries, selectSummaries } from '../../store/reports/reportSelectors';
import { ItemRow } from '../../ui/ItemRow';
import { Pill } from '../../ui/Pill';
import { RowGroup } from '../../ui/RowGroup';
import { SectionLabel } from '../../ui/SectionLabel';
import { formatDateTime } from '../results/reportWording';
import { OVERALL_PILLS } from '../results/resultAppearance';

type GroupProps = { label: string; summaries: ReportSummary[] };

function LinkGroup({ label, summaries }: GroupProps) {
  const navigation = useNavigation<StackNavigation>();
  if (summaries.length === 0) return null;

  function openReport(reportId: string) {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) navigation.push('ReportDetail', { reportId });
  }

  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <RowGroup>
        {summaries.map((summary) => (
          <ItemRow
            key={summary.id}
            title={summary.title}
            subtitle={formatDateTime(summary)}
            trailing={<Pill {...OVERALL_PILLS[summary.overall]} />}
            onPress={() => openReport(summary.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}

type Props = { report: Report };

/** Links to the report's parent and to its re-runs, as far as they still exist. */
export function RelatedReportsSection({ report }: Props) {
  const parent = useAppSelector((state) =>
    selectSummaries(state)?.find(({ id }) => id === report.parentReportId),
  );
  const reruns = useAppSelector((state) => selectRerunSummaries(state, report.id));
  return (
    <>
      <LinkGroup label="Re-run of" summaries={parent ? [parent] : []} />
      <LinkGroup label="Re-runs" summaries={reruns} />
    </>
  );
}
