import pTimeout from 'p-timeout';

import { createPendingReport, type RunEnvironment, type RunRequest } from '../../domain/run';
import { getRunRestriction, type RunRestriction } from '../../domain/runAccess';
import type { TestId } from '../../domain/testDefinitions';
import { createSkippedVerdict, type TestResult, type Verdict } from '../../domain/testResult';
import { toZonedTime } from '../../utils/dates';
import { consumeFreeRun, refreshAccess } from '../access/accessThunks';
import type { AppThunk } from '../createStore';
import { checkpointRun, saveFinishedRun } from '../reports/saveThunks';
import { markQuotaConsumed, markRunEnded, putResult, setEnvironment, setRun } from './runSlice';

const CONNECTIVITY_TIMEOUT_MS = 3000;

function readEnvironment(): AppThunk<Promise<RunEnvironment>> {
  return async (_dispatch, _getState, services) => {
    const [snapshot, connectivity] = await Promise.all([
      services.deviceInfo.getSnapshot(),
      pTimeout(services.connectivity.getState(), { milliseconds: CONNECTIVITY_TIMEOUT_MS }).catch(
        () => null,
      ),
    ]);
    return { snapshot, connectivity };
  };
}

function writeCheckpoint(): AppThunk {
  return (dispatch, getState) => {
    const { run, environment, hasEnded } = getState().run;
    if (!run || !environment || hasEnded || run.results.length === 0) return;
    void dispatch(checkpointRun(createPendingReport(run, environment)));
  };
}

/** Starts a run, or returns the restriction that prevents it. */
export function startRun(request: RunRequest): AppThunk<RunRestriction | null> {
  return (dispatch, _getState, { clock, system }) => {
    const access = dispatch(refreshAccess());
    const restriction = getRunRestriction(request, access);
    if (restriction) return restriction;

    dispatch(
      setRun({
        ...request,
        ...toZonedTime(clock.getEpochMs()),
        id: system.createUuid(),
        appVersion: system.appVersion,
        startedAsPro: access.isPro,
        results: [],
      }),
    );
    void dispatch(readEnvironment()).then((environment) => {
      dispatch(setEnvironment(environment));
      dispatch(writeCheckpoint());
    });
    return null;
  };
}

/** Called when a live action starts. Only the first call of a free user's run has an effect. */
export function consumeQuotaOnce(): AppThunk {
  return (dispatch, getState) => {
    const { run, hasConsumedQuota } = getState().run;
    if (!run || run.startedAsPro || hasConsumedQuota) return;
    dispatch(markQuotaConsumed());
    dispatch(consumeFreeRun());
  };
}

type ResultInput = {
  testId: TestId;
  verdict: Verdict;
  note: string;
  startedAtMs: number;
  durationMs: number;
};

function createResult(id: string, input: ResultInput): TestResult {
  return {
    ...input.verdict,
    id,
    testId: input.testId,
    startedAt: new Date(input.startedAtMs).toISOString(),
    durationMs: Math.round(input.durationMs),
    note: input.note.trim(),
  };
}

export function recordResult(input: ResultInput): AppThunk {
  return (dispatch, _getState, { system }) => {
    dispatch(putResult(createResult(system.createUuid(), input)));
    dispatch(writeCheckpoint());
  };
}

/**
 * Records the remaining tests as skipped and saves the report. Resolves with its id, or with
 * `null` when the run has no result and nothing is saved.
 */
export function endRun(): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { clock, system }) => {
    dispatch(markRunEnded());
    const { run, environment } = getState().run;
    if (!run || run.results.length === 0) return null;

    const results = run.plannedTestIds.map(
      (testId) =>
        run.results.find((result) => result.testId === testId) ??
        createResult(system.createUuid(), {
          testId,
          verdict: createSkippedVerdict('user'),
          note: '',
          startedAtMs: clock.getEpochMs(),
          durationMs: 0,
        }),
    );
    const finalEnvironment = environment ?? (await dispatch(readEnvironment()));
    await dispatch(saveFinishedRun(createPendingReport({ ...run, results }, finalEnvironment)));
    return run.id;
  };
}
