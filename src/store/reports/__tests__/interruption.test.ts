import fc from 'fast-check';

import { prepareScenario } from '../../../../dev/prepareScenario';
import { buildReport } from '../../../../dev/sampleReports';
import { injectFileFaults, type FileFault } from '../../../../test-support/fileFaults';
import { launchStore } from '../../../../test-support/reportStore';
import type { Report } from '../../../domain/report';
import { summarizeReport } from '../../../domain/reportSummary';
import { createStore } from '../../createStore';
import { deleteReportImmediately } from '../deleteThunks';
import { loadReport } from '../loadThunks';
import { restoreReports } from '../recoveryThunks';
import {
  selectDeletions,
  selectSaveProblem,
  selectSummaries,
  selectUnreadableCount,
} from '../reportSelectors';
import { checkpointRun, editReport, saveFinishedRun } from '../saveThunks';

const COMMAND_TYPES = ['finishRun', 'abandonRun', 'edit', 'delete', 'restart'] as const;

type Command = { type: (typeof COMMAND_TYPES)[number]; targetIndex: number };
/** The versions in which a report may be found after a restart; `null` is absent. */
type VersionsById = Map<string, (Report | null)[]>;

const buildSmallReport = (title: string) => buildReport({ title, plannedTestIds: ['vibration'] });

async function runCommands(commands: Command[], faultByIndex: Map<number, FileFault>) {
  const seededReport = buildSmallReport('Seeded');
  const { services } = await prepareScenario('ios', { reports: [seededReport] });
  const { files, counters } = injectFileFaults(services.files, faultByIndex);
  const versionsById: VersionsById = new Map([[seededReport.id, [seededReport]]]);

  function recordVersion(reportId: string, version: Report | null, isAcknowledged: boolean) {
    const earlierVersions = isAcknowledged ? [] : (versionsById.get(reportId) ?? [null]);
    versionsById.set(reportId, [...earlierVersions, version]);
  }

  async function startStore() {
    counters.isKilled = false;
    const newStore = createStore({ ...services, files });
    await newStore.dispatch(restoreReports());
    return newStore;
  }

  let store = await startStore();
  const isSaved = (reportId: string) => selectSaveProblem(store.getState(), reportId) === null;

  for (const [commandIndex, { type, targetIndex }] of commands.entries()) {
    if (type === 'restart') store = await startStore();
    while (counters.isKilled) store = await startStore();
    const title = `Version ${commandIndex} 👨‍👩‍👧`;

    if (type === 'finishRun' || type === 'abandonRun') {
      const pending = { report: buildSmallReport(title), startedAsPro: true };
      const { faultCount } = counters;
      await store.dispatch(checkpointRun(pending));
      recordVersion(pending.report.id, pending.report, counters.faultCount === faultCount);
      if (type === 'abandonRun') continue;
      await store.dispatch(saveFinishedRun(pending));
      recordVersion(pending.report.id, pending.report, isSaved(pending.report.id));
      continue;
    }

    const targetId = [...versionsById.keys()][targetIndex % versionsById.size] ?? '';
    const target = type === 'restart' ? null : await store.dispatch(loadReport(targetId));
    if (target && type === 'edit') {
      const edited = { ...target, title };
      await store.dispatch(editReport(targetId, () => edited));
      recordVersion(targetId, edited, isSaved(targetId));
    } else if (target) {
      await store.dispatch(deleteReportImmediately(targetId));
      const hasFailed = selectDeletions(store.getState()).some(
        ({ reportId }) => reportId === targetId,
      );
      recordVersion(targetId, null, !hasFailed);
    }
  }
  return { services, versionsById, operationCount: counters.operationCount };
}

async function expectConsistentRestart({
  services,
  versionsById,
}: Awaited<ReturnType<typeof runCommands>>) {
  const { dispatch, getState } = await launchStore(services);
  const summaries = selectSummaries(getState());
  for (const [reportId, versions] of versionsById) {
    const report = await dispatch(loadReport(reportId));
    expect(versions).toContainEqual(report);
    expect(summaries?.filter(({ id }) => id === reportId)).toEqual(
      report ? [summarizeReport(report)] : [],
    );
  }
  expect(selectUnreadableCount(getState())).toBe(0);
  expect(
    [...services.files.textByPath.keys()].filter((path) => /^pending|\.tmp$/.test(path)),
  ).toEqual([]);
}

const commandArbitrary = fc.record({
  type: fc.constantFrom(...COMMAND_TYPES),
  targetIndex: fc.nat(3),
});
const faultArbitrary = fc.record<FileFault>({
  kind: fc.constantFrom('kill', 'error'),
  progress: fc.constantFrom('partial', 'none', 'complete'),
});

it('keeps each acknowledged change, whole and once, after two faults at any file operation', async () => {
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { minLength: 3, maxLength: 6 }),
    faultArbitrary,
    faultArbitrary,
    fc.integer({ min: 1, max: 14 }),
    async (commands, firstFault, secondFault, distance) => {
      const { operationCount } = await runCommands(commands, new Map());
      for (let index = 0; index < operationCount; index += 1) {
        const faultByIndex = new Map([
          [index, firstFault],
          [index + distance, secondFault],
        ]);
        await expectConsistentRestart(await runCommands(commands, faultByIndex));
      }
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 30 });
});
