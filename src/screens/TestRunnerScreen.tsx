import { TestRunner } from '../features/testRunner/TestRunner';
import type { StackScreenProps } from '../navigation/types';
import { useAppSelector } from '../store/hooks';
import { selectRun } from '../store/run/runSlice';

export function TestRunnerScreen({ navigation }: StackScreenProps<'TestRunner'>) {
  const run = useAppSelector(selectRun);

  function handleEnded(reportId: string | null) {
    // Android back closes this screen during the save; `replace` would then remove the tabs.
    if (!navigation.isFocused()) return;
    if (reportId === null) navigation.goBack();
    else navigation.replace('ReportDetail', { reportId });
  }

  return run && <TestRunner run={run} onEnded={handleEnded} />;
}
