import { useNavigation } from '@react-navigation/native';

import { createSingleTestRequest } from '../domain/run';
import { TEST_IDS } from '../domain/testDefinitions';
import { ProPausedNotice } from '../features/pro/ProPausedNotice';
import { QuotaCard } from '../features/testList/QuotaCard';
import { TestRow } from '../features/testList/TestRow';
import { useStartRun } from '../features/testRunner/useStartRun';
import type { StackNavigation } from '../navigation/types';
import { selectIsPro, selectRunsLeft } from '../store/access/accessSlice';
import { useAppSelector } from '../store/hooks';
import { Page } from '../ui/Page';
import { RowGroup } from '../ui/RowGroup';

export function TestsScreen() {
  const navigation = useNavigation<StackNavigation>();
  const startRun = useStartRun();
  const isPro = useAppSelector(selectIsPro);
  const runsLeft = useAppSelector(selectRunsLeft);
  return (
    <Page isAboveTabBar>
      <ProPausedNotice />
      {!isPro && (
        <QuotaCard
          runsLeft={runsLeft}
          onUpgrade={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
        />
      )}
      <RowGroup>
        {TEST_IDS.map((testId) => (
          <TestRow
            key={testId}
            testId={testId}
            onPress={() => startRun(createSingleTestRequest(testId))}
          />
        ))}
      </RowGroup>
    </Page>
  );
}
