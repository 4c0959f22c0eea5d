import { ChecklistOverview } from '../features/checklist/ChecklistOverview';
import { ReportLoader } from '../features/reports/ReportLoader';
import type { StackScreenProps } from '../navigation/types';

type Props = StackScreenProps<'Checklist'>;

export function ChecklistScreen({ route }: Props) {
  return (
    <ReportLoader reportId={route.params.reportId}>
      {(report) => <ChecklistOverview report={report} />}
    </ReportLoader>
  );
}
