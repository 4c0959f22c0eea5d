import { ReportView } from '../features/reportDetail/ReportView';
import { ReportLoader } from '../features/reports/ReportLoader';
import type { StackScreenProps } from '../navigation/types';

type Props = StackScreenProps<'ReportDetail'>;

export function ReportDetailScreen({ route }: Props) {
  return (
    <ReportLoader reportId={route.params.reportId}>
      {(report) => <ReportView key={report.id} report={report} />}
    </ReportLoader>
  );
}
