import { buildReport } from '../../../../dev/sampleReports';
import { buildNumberedReports, prepareStore } from '../../../../test-support/reportStore';
import {
  commitDeletion,
  deleteAllReports,
  deleteReport,
  deleteReportImmediately,
} from '../deleteThunks';
import { loadReport } from '../loadThunks';
import {
  selectLastFullSummary,
  selectLaunchNotice,
  selectReport,
  selectRerunSummaries,
  selectUnreadableCount,
} from '../reportSelectors';
import { checkpointRun, editReport, saveFinishedRun } from '../saveThunks';

const report = buildReport({ title: 'Target' });
const pending = { report, startedAsPro: false };

describe('recovery', () => {
  it('saves a killed run and reports it', async () => {
    const { dispatch, relaunchStore } = await prepareStore();
    await dispatch(checkpointRun(pending));

    const { getTitles, getState } = await relaunchStore();

    expect(getTitles()).toEqual(['Target']);
    expect(selectLaunchNotice(getState())).toEqual({ reportId: report.id, wasInterrupted: true });
  });

  it('does nothing at the launch after that', async () => {
    const { dispatch, relaunchStore } = await prepareStore();
    await dispatch(checkpointRun(pending));
    await relaunchStore();

    const { getTitles, getState } = await relaunchStore();

    expect(getTitles()).toEqual(['Target']);
    expect(selectLaunchNotice(getState())).toBeNull();
  });

  it('never replaces a saved report with its leftover checkpoint', async () => {
    const { dispatch, relaunchStore } = await prepareStore({
      reports: [{ ...report, title: 'Edited' }],
    });
    await dispatch(checkpointRun(pending));

    expect((await relaunchStore()).getTitles()).toEqual(['Edited']);
  });
});

describe('editing', () => {
  it('applies concurrent edits of a report that is not loaded', async () => {
    const { dispatch, renameReport, relaunchStore } = await prepareStore({ reports: [report] });

    await Promise.all([
      renameReport(report.id, 'Edited'),
      dispatch(editReport(report.id, (current) => ({ ...current, note: 'Noted' }))),
    ]);

    const storedReport = await (await relaunchStore()).dispatch(loadReport(report.id));
    expect(storedReport).toMatchObject({ title: 'Edited', note: 'Noted' });
  });

  it('keeps the position in the list', async () => {
    const { renameReport, getTitles } = await prepareStore({
      reports: [report, ...buildNumberedReports(1)],
    });

    await renameReport(report.id, 'Edited');

    expect(getTitles()).toEqual(['Report 1', 'Edited']);
  });
});

describe('deleting', () => {
  it('is not reversed by writes that were queued behind it', async () => {
    const { dispatch, renameReport, relaunchStore } = await prepareStore();
    await dispatch(saveFinishedRun(pending));
    dispatch(deleteReport(report.id));

    await Promise.all([
      dispatch(commitDeletion(report.id)),
      renameReport(report.id, 'Edited'),
      dispatch(checkpointRun(pending)),
    ]);

    expect((await relaunchStore()).getTitles()).toEqual([]);
  });

  it('works on a full disk', async () => {
    const { dispatch, relaunchStore } = await prepareStore({ reports: [report], isDiskFull: true });

    await dispatch(deleteReportImmediately(report.id));

    expect((await relaunchStore()).getTitles()).toEqual([]);
  });

  it('all reports clears saved, pending and unreadable ones and exports, but not the plan', async () => {
    const { dispatch, getState, getTitles, services, textByPath } = await prepareStore({
      plan: 'lifetime',
      reports: buildNumberedReports(2),
      files: { 'reports/damaged.json': '' },
    });
    await dispatch(checkpointRun(pending));
    await services.exporter.createFile({ format: 'text', fileName: 'report.txt', body: '' });

    await dispatch(deleteAllReports());

    expect([...textByPath.keys()]).toEqual(['entitlement.json']);
    expect(await services.exporter.listFiles()).toEqual([]);
    expect(getTitles()).toEqual([]);
    expect(selectUnreadableCount(getState())).toBe(0);
  });

  it('all reports rejects on failure and lists what is left', async () => {
    const { dispatch, getTitles, services } = await prepareStore({ reports: [report] });
    jest.spyOn(services.files, 'deleteFile').mockRejectedValue(new Error('I/O error'));

    await expect(dispatch(deleteAllReports())).rejects.toThrow('I/O error');

    expect(getTitles()).toEqual(['Target']);
  });
});

it('keeps only the most recently loaded reports in memory', async () => {
  const { dispatch, getState } = await prepareStore({ reports: [report] });
  await dispatch(loadReport(report.id));

  for (const laterReport of buildNumberedReports(20)) {
    await dispatch(saveFinishedRun({ report: laterReport, startedAsPro: true }));
  }

  expect(selectReport(getState(), report.id)).toBeUndefined();
  expect(await dispatch(loadReport(report.id))).toEqual(report);
});

it('finds the last full check behind later partial runs', async () => {
  const singleTest = buildReport({ plannedTestIds: ['vibration'] });
  const { getState } = await prepareStore({ reports: [report, singleTest] });

  expect(selectLastFullSummary(getState())?.id).toBe(report.id);
});

it('finds the re-runs of a report through the index', async () => {
  const rerun = buildReport({ kind: 'rerun', parentReportId: report.id });
  const { getState } = await prepareStore({ reports: [report, rerun, buildReport()] });

  expect(selectRerunSummaries(getState(), report.id).map(({ id }) => id)).toEqual([rerun.id]);
});
