import { useIsFocused, useNavigation } from '@react-navigation/native';

import { summarizeReport } from '../../domain/reportSummary';
import type { StackNavigation } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectLaunchNotice,
  selectReport,
  selectSaveProblem,
} from '../../store/reports/reportSelectors';
import { setLaunchNotice } from '../../store/reports/reportsSlice';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { ReportCard } from './ReportCard';

const BODY_BY_OUTCOME = {
  saved: 'The results you had finished are saved in this report.',
  limit_reached:
    'Your results are safe, but your free reports are full. Open the report to keep or discard it.',
  write_failed: 'Your results are here, but they could not be saved. Open the report to try again.',
};

/** Tells the user about an interrupted run, or a report that an earlier launch left unsaved. */
export function LaunchNoticeSheet() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<StackNavigation>();
  const isFocused = useIsFocused();
  const notice = useAppSelector(selectLaunchNotice);
  const report = useAppSelector((state) => notice && selectReport(state, notice.reportId));
  const problem = useAppSelector((state) => notice && selectSaveProblem(state, notice.reportId));
  if (!isFocused || !notice || !report) return null;

  const dismissNotice = () => dispatch(setLaunchNotice(null));
  const handleOpen = () => {
    dismissNotice();
    navigation.navigate('ReportDetail', { reportId: report.id });
  };

  return (
    <Sheet
      title={
        notice.wasInterrupted
          ? 'Your last check was interrupted'
          : 'A report is waiting to be saved'
      }
      onClose={dismissNotice}
      footer={
        <>
          <Button label="Open report" onPress={handleOpen} />
          <Button variant="secondary" label="Not now" onPress={dismissNotice} />
        </>
      }
    >
      <AppText tone="neutral">{BODY_BY_OUTCOME[problem ?? 'saved']}</AppText>
      <ReportCard summary={summarizeReport(report)} />
    </Sheet>
  );
}
