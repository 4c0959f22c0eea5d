import { useState } from 'react';

import type { TestId } from '../../domain/testDefinitions';
import { createSkippedVerdict, type Verdict } from '../../domain/testResult';
import { useLifecycleChange } from '../../hooks/useLifecycleChange';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { consumeQuotaOnce, recordResult } from '../../store/run/runThunks';
import { HARDWARE_TESTS } from '../hardwareTests/registry';
import { useHardwareTask } from '../hardwareTests/common/useHardwareTask';
import { createAttempt } from './attempt';
import { prepareTest } from './prepareTest';
import { useRouteWarning } from './useRouteWarning';

type Phase =
  { name: 'instruction' | 'live' | 'paused' | 'error' } | { name: 'result'; verdict: Verdict };

export type TestStepController = ReturnType<typeof useTestStep>;

/** The state machine of one test, from its instruction to its result. */
export function useTestStep(testId: TestId, onAdvance: () => void) {
  const test = HARDWARE_TESTS[testId];
  const services = useServices();
  const dispatch = useAppDispatch();
  const [attempt] = useState(() => createAttempt(services.clock));
  const [phase, setPhase] = useState<Phase>({ name: 'instruction' });
  // The current phase stays on screen while the live action is prepared.
  const [isPreparing, setIsPreparing] = useState(false);
  const [note, setNote] = useState('');

  function enterPhase(nextPhase: Phase) {
    if (nextPhase.name === 'live') attempt.start();
    else attempt.stop();
    setIsPreparing(false);
    setPhase(nextPhase);
  }

  /** Ignores events that a live action sends between being stopped and being unmounted. */
  function leaveLiveAction(name: 'instruction' | 'paused' | 'error') {
    if (attempt.isRunning()) enterPhase({ name });
  }

  function saveResult(verdict: Verdict) {
    attempt.stop();
    const timing = { startedAtMs: attempt.getStartedAtMs(), durationMs: attempt.getActiveMs() };
    dispatch(recordResult({ testId, verdict, note, ...timing }));
  }

  function showResult(verdict: Verdict) {
    saveResult(verdict);
    enterPhase({ name: 'result', verdict });
    if (verdict.status === 'skipped' || test.suppressesHaptics) return;
    services.vibration.playFeedback(verdict.status === 'passed' ? 'success' : 'error');
  }

  const getPartialVerdict = () => test.getPartialVerdict?.(attempt.getMeasurements()) ?? null;

  function skipTest(reason: Verdict['reason']) {
    setIsPreparing(false);
    saveResult(getPartialVerdict() ?? createSkippedVerdict(reason));
    onAdvance();
  }

  useHardwareTask(
    async (signal) => {
      if (!isPreparing) return;
      const readiness = await prepareTest(testId, services, signal);
      if (readiness === 'ready') {
        dispatch(consumeQuotaOnce());
        enterPhase({ name: 'live' });
      } else if (readiness === 'blocked') {
        enterPhase({ name: 'instruction' });
      } else {
        showResult(getPartialVerdict() ?? createSkippedVerdict(readiness));
      }
    },
    () => enterPhase({ name: 'error' }),
    isPreparing,
  );

  useLifecycleChange((state) => {
    if (state === 'background') leaveLiveAction('paused');
  });

  const isRouteRelevant = phase.name === 'instruction' || phase.name === 'live';
  const routeWarning = useRouteWarning(test, isRouteRelevant, () => leaveLiveAction('instruction'));

  return {
    phase,
    isPreparing,
    attempt,
    routeWarning,
    note,
    setNote,
    skipTest,
    startTest: () => {
      attempt.reset();
      setIsPreparing(true);
    },
    resumeTest: () => setIsPreparing(true),
    pauseTest: () => {
      setIsPreparing(false);
      leaveLiveAction('paused');
    },
    reportError: () => leaveLiveAction('error'),
    reportVerdict: (verdict: Verdict) => {
      if (attempt.isRunning()) showResult(verdict);
    },
    skipLiveAction: () => {
      if (attempt.isRunning()) skipTest('user');
    },
    hasPartialVerdict: () => phase.name !== 'result' && getPartialVerdict() !== null,
    savePartialVerdict: () => {
      const verdict = getPartialVerdict();
      if (phase.name !== 'result' && verdict) saveResult(verdict);
    },
  };
}
