import type { Report } from '../../domain/report';
import type { ReportSummary } from '../../domain/reportSummary';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { useAppSelector } from '../../store/hooks';
import { selectRerunSummaries, selectSummary } from '../../store/reports/reportSelectors';
import { ItemRow } from '../../ui/ItemRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionLabel } from '../../ui/SectionLabel';
import { OverallPills } from '../results/OverallPills';
import { formatDateTime } from '../results/reportWording';

type GroupProps = { label: string; summaries: ReportSummary[] };

function LinkGroup({ label, summaries }: GroupProps) {
  const openScreen = useOpenScreen();
  if (summaries.length === 0) return null;

  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <RowGroup>
        {summaries.map((summary) => (
          <ItemRow
            key={summary.id}
            title={summary.title}
            subtitle={formatDateTime(summary)}
            trailing={<OverallPills summary={summary} />}
            onPress={() => openScreen('ReportDetail', { reportId: summary.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}

type Props = { report: Report };

/** Links to the report's parent and to its re-runs, as far as they still exist. */
export function RelatedReportsSection({ report }: Props) {
  const parent = useAppSelector((state) => selectSummary(state, report.parentReportId));
  const reruns = useAppSelector((state) => selectRerunSummaries(state, report.id));
  return (
    <>
      <LinkGroup label="Re-run of" summaries={parent ? [parent] : []} />
      <LinkGroup label="Re-runs" summaries={reruns} />
    </>
  );
}
