import { CompareView } from '../features/compare/CompareView';
import { ReportLoader } from '../features/reports/ReportLoader';
import type { StackScreenProps } from '../navigation/types';
import { useAppSelector } from '../store/hooks';
import { selectAllSummaries } from '../store/reports/reportSelectors';

type Props = StackScreenProps<'Compare'>;

export function CompareScreen({ route }: Props) {
  const summaries = useAppSelector(selectAllSummaries);
  return (
    <ReportLoader reportId={route.params.reportId}>
      {(report) => <CompareView report={report} summaries={summaries} />}
    </ReportLoader>
  );
}
