import { buildReport } from '../../../../dev/sampleReports';
import {
  buildNumberedReports,
  getReportPath,
  prepareStore,
} from '../../../../test-support/reportStore';
import type { Report } from '../../../domain/report';
import { loadReport } from '../loadThunks';
import { selectReport, selectSaveProblem, selectUnreadableCount } from '../reportSelectors';
import { editReport, retrySave, saveFinishedRun } from '../saveThunks';

const ALL_TITLES = ['Report 3', 'Report 2', 'Report 1'];
const target = buildReport({ title: 'Target' });

const serializeReport = (report: Report, schemaVersion = 1) =>
  JSON.stringify({ schemaVersion, ...report });

const UNREADABLE_FILES = [
  ['empty', ''],
  ['truncated', serializeReport(target).slice(0, 500)],
  ['invalid', JSON.stringify({ schemaVersion: 1, id: target.id })],
  ['over 1 MB', serializeReport({ ...target, note: 'x'.repeat(1_000_000) })],
  ['from a newer version', serializeReport(target, 2)],
  ['a copy of another report', serializeReport(buildReport())],
];

describe('the index', () => {
  it.each<[string, (text: string) => string | null]>([
    ['missing', () => null],
    ['truncated', (text) => text.slice(0, text.length / 2)],
    ['from a newer version', (text) => text.replace('"schemaVersion":1', '"schemaVersion":2')],
    ['holding an invalid entry', (text) => text.replace('"overall":"ok"', '"overall":"fine"')],
    ['missing an entry', (text) => text.replace(/\{"id".*?\}\},/, '')],
    ['repeating an entry', (text) => text.replace(/\{"id".*?\}\},/, '$&$&')],
  ])('is rebuilt when it is %s', async (_description, damageText) => {
    const { textByPath, relaunchStore } = await prepareStore({ reports: buildNumberedReports(3) });
    const originalText = textByPath.get('index.json') ?? '';
    const damagedText = damageText(originalText);
    expect(damagedText).not.toBe(originalText);
    if (damagedText === null) textByPath.delete('index.json');
    else textByPath.set('index.json', damagedText);

    expect((await relaunchStore()).getTitles()).toEqual(ALL_TITLES);
    expect(textByPath.get('index.json')).toBe(originalText);
  });

  it('drops an entry whose file is gone', async () => {
    const { textByPath, relaunchStore } = await prepareStore({ reports: [target] });
    textByPath.delete(getReportPath(target));

    expect((await relaunchStore()).getTitles()).toEqual([]);
  });

  it('shows an edit that was interrupted between the report write and the index write', async () => {
    const { services, phone, renameReport, relaunchStore } = await prepareStore({
      reports: [target],
    });
    const { moveFile } = services.files;
    jest.spyOn(services.files, 'moveFile').mockImplementation((sourcePath, destinationPath) => {
      if (destinationPath === getReportPath(target)) phone.update({ isDiskFull: true });
      return moveFile(sourcePath, destinationPath);
    });

    await renameReport(target.id, 'Edited');

    expect((await relaunchStore()).getTitles()).toEqual(['Edited']);
  });

  it('spares a launch every report file, unreadable ones included', async () => {
    const { services, relaunchStore } = await prepareStore({
      reports: buildNumberedReports(3),
      files: { [getReportPath(target)]: '{' },
    });
    const readText = jest.spyOn(services.files, 'readText');

    const { getState } = await relaunchStore();

    expect(readText.mock.calls).toEqual([['index.json']]);
    expect(selectUnreadableCount(getState())).toBe(1);
  });

  it('keeps the save order when the clock was set back', async () => {
    const { dispatch, relaunchStore } = await prepareStore({ reports: [target] });

    await dispatch(
      saveFinishedRun({ report: buildReport({ title: 'New', ageDays: 9 }), startedAsPro: false }),
    );

    expect((await relaunchStore()).getTitles()).toEqual(['New', 'Target']);
  });
});

describe('a report file', () => {
  it.each(UNREADABLE_FILES)(
    'that is %s is counted and left untouched',
    async (_description, text) => {
      const { getState, getTitles, textByPath } = await prepareStore({
        reports: buildNumberedReports(3),
        files: { [getReportPath(target)]: text },
      });

      expect(getTitles()).toEqual(ALL_TITLES);
      expect(selectUnreadableCount(getState())).toBe(1);
      expect(textByPath.get(getReportPath(target))).toBe(text);
    },
  );

  it('that was damaged after indexing is counted once it is opened', async () => {
    const { dispatch, getState, getTitles } = await prepareStore({
      reports: [target],
      files: { [getReportPath(target)]: '' },
    });

    expect(await dispatch(loadReport(target.id))).toBeNull();
    expect(getTitles()).toEqual([]);
    expect(selectUnreadableCount(getState())).toBe(1);
  });

  it('is not replaced by an edit that would exceed 1 MB', async () => {
    const { dispatch, getState, relaunchStore } = await prepareStore({ reports: [target] });

    await dispatch(editReport(target.id, (report) => ({ ...report, note: 'x'.repeat(1_000_000) })));

    expect(selectSaveProblem(getState(), target.id)).toBe('write_failed');
    expect(await (await relaunchStore()).dispatch(loadReport(target.id))).toEqual(target);
  });
});

describe('on a full disk', () => {
  it('a new report stays readable in memory', async () => {
    const { dispatch, getState } = await prepareStore({ isDiskFull: true });

    await dispatch(saveFinishedRun({ report: target, startedAsPro: false }));

    expect(selectSaveProblem(getState(), target.id)).toBe('write_failed');
    expect(selectReport(getState(), target.id)).toEqual(target);
  });

  it('an edit shows in the list and is saved by a later retry', async () => {
    const { dispatch, phone, getTitles, renameReport, relaunchStore } = await prepareStore({
      reports: [target],
      isDiskFull: true,
    });
    await renameReport(target.id, 'Edited');
    expect(getTitles()).toEqual(['Edited']);

    phone.update({ isDiskFull: false });
    await dispatch(retrySave(target.id));

    expect((await relaunchStore()).getTitles()).toEqual(['Edited']);
  });
});

it.each(['settings', 'quota', 'entitlement'])(
  'falls back to defaults for a corrupt %s file',
  async (name) => {
    const freshState = (await prepareStore()).getState();

    const { access, settings } = (
      await prepareStore({ files: { [`${name}.json`]: '{"sche' } })
    ).getState();

    expect(settings).toEqual(freshState.settings);
    expect(access).toMatchObject({ entitlement: null, quota: { runsUsed: 0 } });
  },
);
