import { buildWaitingRunFiles } from '../../../../dev/samplePendingFiles';
import { buildReport } from '../../../../dev/sampleReports';
import { buildNumberedReports, prepareStore } from '../../../../test-support/reportStore';
import {
  commitDeletion,
  deleteReport,
  deleteReportImmediately,
  undoDeletion,
} from '../deleteThunks';
import { selectSaveProblem, selectUnsavedReports } from '../reportSelectors';
import { checkpointRun, retrySave, saveFinishedRun } from '../saveThunks';

const oldest = buildReport({ title: 'Oldest', ageDays: 100 });
const newRun = { report: buildReport({ title: 'New' }), startedAsPro: false };
const laterRun = { report: buildReport({ title: 'Later' }), startedAsPro: false };

async function prepareFreeUser(reportCount: number) {
  const store = await prepareStore({ reports: [oldest, ...buildNumberedReports(reportCount - 1)] });
  const getUnsavedTitles = () =>
    selectUnsavedReports(store.getState()).map(({ report }) => report.title);
  return { ...store, getUnsavedTitles };
}

it('saves a fifth report and holds a concurrent sixth', async () => {
  const { dispatch, getTitles, getUnsavedTitles } = await prepareFreeUser(4);

  await Promise.all([dispatch(saveFinishedRun(newRun)), dispatch(saveFinishedRun(laterRun))]);

  expect(getTitles()).toHaveLength(5);
  expect(getUnsavedTitles()).toEqual(['Later']);
});

it('exempts a run that started as Pro', async () => {
  const { dispatch, getTitles } = await prepareFreeUser(5);

  await dispatch(saveFinishedRun({ ...newRun, startedAsPro: true }));

  expect(getTitles()).toHaveLength(6);
});

it.each([
  { startedAsPro: true, expectedCount: 6, expectedProblem: null },
  { startedAsPro: false, expectedCount: 5, expectedProblem: 'limit_reached' },
])(
  'recovers a killed run with startedAsPro $startedAsPro to $expectedCount saved reports',
  async ({ startedAsPro, expectedCount, expectedProblem }) => {
    const { dispatch, relaunchStore } = await prepareFreeUser(5);
    await dispatch(checkpointRun({ ...newRun, startedAsPro }));

    const { getTitles, getState } = await relaunchStore();

    expect(getTitles()).toHaveLength(expectedCount);
    expect(selectSaveProblem(getState(), newRun.report.id)).toBe(expectedProblem);
  },
);

it('keeps every waiting report, with its edits, across a restart', async () => {
  const { dispatch, renameReport, relaunchStore } = await prepareFreeUser(5);
  await dispatch(saveFinishedRun(newRun));
  await dispatch(saveFinishedRun(laterRun));
  await renameReport(newRun.report.id, 'Edited');

  const unsavedReports = selectUnsavedReports((await relaunchStore()).getState());

  expect(unsavedReports.map(({ report }) => report.title).sort()).toEqual(['Edited', 'Later']);
});

it('lets Undo succeed without making a sixth report', async () => {
  const { dispatch, getTitles, getUnsavedTitles } = await prepareFreeUser(5);
  dispatch(deleteReport(oldest.id));
  await dispatch(saveFinishedRun(newRun));

  await dispatch(undoDeletion(oldest.id));

  expect(getTitles()).toEqual(['Report 4', 'Report 3', 'Report 2', 'Report 1', 'Oldest']);
  expect(getUnsavedTitles()).toEqual(['New']);
});

it('saves the oldest waiting report when a deletion commits', async () => {
  const { dispatch, getTitles, getUnsavedTitles } = await prepareFreeUser(5);
  await dispatch(saveFinishedRun(newRun));
  await dispatch(saveFinishedRun(laterRun));
  dispatch(deleteReport(oldest.id));

  await dispatch(commitDeletion(oldest.id));

  expect(getTitles()).toEqual(['New', 'Report 4', 'Report 3', 'Report 2', 'Report 1']);
  expect(getUnsavedTitles()).toEqual(['Later']);
});

it('makes no room by discarding a waiting report', async () => {
  const { dispatch, getUnsavedTitles } = await prepareFreeUser(5);
  await dispatch(saveFinishedRun(newRun));
  await dispatch(saveFinishedRun(laterRun));

  await dispatch(deleteReportImmediately(newRun.report.id));

  expect(getUnsavedTitles()).toEqual(['Later']);
});

describe('after a subscription with 40 reports has expired', () => {
  it('one deletion saves the chosen report and no other', async () => {
    const { dispatch, getTitles, getUnsavedTitles } = await prepareFreeUser(40);
    await dispatch(saveFinishedRun(newRun));
    await dispatch(saveFinishedRun(laterRun));

    await dispatch(deleteReportImmediately(oldest.id, laterRun.report.id));

    expect(getTitles()).toHaveLength(40);
    expect(getTitles()?.[0]).toBe('Later');
    expect(getUnsavedTitles()).toEqual(['New']);
  });

  it('a failed write does not cost a second deletion', async () => {
    const { dispatch, phone, getTitles } = await prepareFreeUser(40);
    await dispatch(saveFinishedRun(newRun));
    phone.update({ isDiskFull: true });
    await dispatch(deleteReportImmediately(oldest.id, newRun.report.id));
    phone.update({ isDiskFull: false });

    await dispatch(retrySave(newRun.report.id));

    expect(getTitles()?.[0]).toBe('New');
  });

  it('saved reports stay editable', async () => {
    const { renameReport, relaunchStore } = await prepareFreeUser(40);

    await renameReport(oldest.id, 'Edited');

    expect((await relaunchStore()).getTitles()).toContain('Edited');
  });
});

it('lists a waiting report below a later one that was saved first', async () => {
  const { dispatch, getTitles } = await prepareFreeUser(5);
  const report = buildReport({ title: 'Earlier', ageDays: 0.5 });
  await dispatch(saveFinishedRun({ report, startedAsPro: false }));
  await dispatch(saveFinishedRun({ ...laterRun, startedAsPro: true }));

  await dispatch(deleteReportImmediately(oldest.id));

  expect(getTitles()?.slice(0, 3)).toEqual(['Later', 'Earlier', 'Report 4']);
});

it('lists a waiting report by its date when a launch saves it', async () => {
  const { getTitles } = await prepareStore({
    reports: [oldest, laterRun.report],
    files: buildWaitingRunFiles(buildReport({ title: 'Earlier', ageDays: 3 })),
  });

  expect(getTitles()).toEqual(['Later', 'Earlier', 'Oldest']);
});
