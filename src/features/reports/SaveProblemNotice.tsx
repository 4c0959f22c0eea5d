import { useAppSelector } from '../../store/hooks';
import { selectSaveProblem } from '../../store/reports/reportSelectors';
import { ReportLimitNotice } from './ReportLimitNotice';
import { WriteFailureNotice } from './WriteFailureNotice';

type Props = { reportId: string };

/** Renders nothing for a saved report. */
export function SaveProblemNotice({ reportId }: Props) {
  const problem = useAppSelector((state) => selectSaveProblem(state, reportId));
  if (problem === 'write_failed') return <WriteFailureNotice reportId={reportId} />;
  if (problem === 'limit_reached') return <ReportLimitNotice reportId={reportId} />;
  return null;
}
