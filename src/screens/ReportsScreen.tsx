import { EmptyReports } from '../features/reports/EmptyReports';
import { ReportList } from '../features/reports/ReportList';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { restoreReports } from '../store/reports/recoveryThunks';
import { selectHasLoadFailed, selectSummaries } from '../store/reports/reportSelectors';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';

export function ReportsScreen() {
  const dispatch = useAppDispatch();
  const summaries = useAppSelector(selectSummaries);
  const hasLoadFailed = useAppSelector(selectHasLoadFailed);

  function renderEmptyView() {
    if (summaries) return <EmptyReports />;
    if (!hasLoadFailed) return <Spinner label="Loading reports" />;
    return (
      <Notice
        icon="alert-circle-outline"
        tone="danger"
        title="Your reports could not be opened"
        body="Nothing has been deleted."
      >
        <Button label="Try again" onPress={() => void dispatch(restoreReports())} />
      </Notice>
    );
  }

  return <ReportList summaries={summaries ?? []} emptyView={renderEmptyView()} />;
}
