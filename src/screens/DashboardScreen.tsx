import { FULL_CHECK_REQUEST } from '../domain/run';
import { FullCheckButton } from '../features/dashboard/FullCheckButton';
import { useStartRun } from '../features/testRunner/useStartRun';
import { Page } from '../ui/Page';

export function DashboardScreen() {
  const startRun = useStartRun();
  return (
    <Page isAboveTabBar>
      <FullCheckButton onPress={() => startRun(FULL_CHECK_REQUEST)} />
    </Page>
  );
}
