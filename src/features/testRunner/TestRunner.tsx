import { useEffect, useEffectEvent, useState } from 'react';

import type { Run } from '../../domain/run';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { endRun } from '../../store/run/runThunks';
import { Page } from '../../ui/Page';
import { Spinner } from '../../ui/Spinner';
import { TestStep } from './TestStep';

type Props = {
  run: Run;
  /** Receives `null` when the run ended without a result. */
  onEnded: (reportId: string | null) => void;
};

export function TestRunner({ run, onEnded }: Props) {
  const { display } = useServices();
  const dispatch = useAppDispatch();
  const [testIndex, setTestIndex] = useState(0);
  const testId = run.plannedTestIds[testIndex];
  const isEnding = testId === undefined;

  useEffect(() => display.keepAwake(), [display]);

  const handleEnded = useEffectEvent(onEnded);
  useEffect(() => {
    if (isEnding) void dispatch(endRun()).then((reportId) => handleEnded(reportId));
  }, [dispatch, isEnding]);

  if (isEnding) {
    return (
      <Page isCentered>{run.results.length > 0 && <Spinner label="Saving the report" />}</Page>
    );
  }
  return (
    <TestStep
      key={testId}
      run={run}
      testId={testId}
      onAdvance={() => setTestIndex(testIndex + 1)}
      onExit={() => setTestIndex(run.plannedTestIds.length)}
    />
  );
}
