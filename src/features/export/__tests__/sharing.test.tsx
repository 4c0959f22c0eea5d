import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildReport } from '../../../../dev/sampleReports';
import { pressButton } from '../../../../test-support/interactions';
import { advanceTime } from '../../../../test-support/renderApp';
import { renderReportDetail } from '../../../../test-support/reportDetailSteps';
import type { ExportService } from '../../../services/exportService';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../utils/dates';

const PRINT_DURATION_MS = 3000;

function slowDownPrinting(exporter: ExportService) {
  const { createFile } = exporter;
  exporter.createFile = async (content) => {
    await new Promise((resolve) => setTimeout(resolve, PRINT_DURATION_MS));
    return createFile(content);
  };
}

it('shares once on a double tap', async () => {
  const { services } = await renderReportDetail(buildReport());
  const button = screen.getByRole('button', { name: 'Share PDF' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);

  expect(services.exporter.sharedContents).toHaveLength(1);
});

it('opens no editor while the file is being prepared', async () => {
  const { user, services } = await renderReportDetail(buildReport());
  slowDownPrinting(services.exporter);

  await pressButton(user, 'Share PDF');
  await pressButton(user, 'Add a note');

  expect(screen.getByRole('button', { name: 'Preparing…' })).toBeBusy();
  expect(screen.queryByLabelText('Report note')).toBeNull();
});

it('shares nothing and keeps no file when the user leaves during the preparation', async () => {
  const { user, services } = await renderReportDetail(buildReport());
  slowDownPrinting(services.exporter);

  await pressButton(user, 'Share PDF');
  await pressButton(user, 'Delete report');
  await advanceTime(PRINT_DURATION_MS);

  expect(services.exporter.sharedContents).toEqual([]);
  expect(await services.exporter.listFiles()).toEqual([]);
});

it('shows an error and deletes the file when the share sheet rejects', async () => {
  const { user, phone, services } = await renderReportDetail(buildReport(), {
    shareBehavior: 'rejecting',
  });

  await pressButton(user, 'Share PDF');

  expect(screen.getByText('Could not share')).toBeOnTheScreen();
  expect(phone.get().announcements).toContain('Could not share');
  expect(await services.exporter.listFiles()).toEqual([]);
});

it('shows an error when the disk is full, and clears it on the next share', async () => {
  const { user, services, updatePhone } = await renderReportDetail(buildReport());
  await updatePhone({ isDiskFull: true });

  await pressButton(user, 'Share text');
  expect(screen.getByText('Could not create the file')).toBeOnTheScreen();

  await updatePhone({ isDiskFull: false });
  await pressButton(user, 'Share text');
  expect(screen.queryByText('Could not create the file')).toBeNull();
  expect(services.exporter.sharedContents).toHaveLength(1);
});

it('shares even when old files cannot be listed or deleted', async () => {
  const { user, services } = await renderReportDetail(buildReport());
  jest.spyOn(services.exporter, 'listFiles').mockRejectedValue(new Error('EIO'));
  jest.spyOn(services.exporter, 'deleteFile').mockRejectedValue(new Error('EIO'));

  await pressButton(user, 'Share PDF');

  expect(services.exporter.sharedContents).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
});

describe('cleanup on iOS', () => {
  it('deletes the file as soon as sharing ends', async () => {
    const { user, services } = await renderReportDetail(buildReport(), { platform: 'ios' });

    await pressButton(user, 'Share PDF');

    expect(services.exporter.sharedContents).toHaveLength(1);
    expect(await services.exporter.listFiles()).toEqual([]);
  });

  it('keeps the file of an open share sheet until the next launch', async () => {
    const app = await renderReportDetail(buildReport(), {
      platform: 'ios',
      shareBehavior: 'hanging',
    });
    await pressButton(app.user, 'Share PDF');

    await app.updatePhone({ lifecycleState: 'background' });
    await app.updatePhone({ lifecycleState: 'active' });
    expect(await app.services.exporter.listFiles()).toHaveLength(1);

    await app.restartApp();
    expect(await app.services.exporter.listFiles()).toEqual([]);
  });
});

type App = Awaited<ReturnType<typeof renderReportDetail>>;

describe.each<[string, (app: App) => Promise<void>]>([
  ['at launch', (app) => app.restartApp()],
  ['before a share', (app) => pressButton(app.user, 'Share text')],
  [
    'on foreground',
    async (app) => {
      await app.updatePhone({ lifecycleState: 'background' });
      await app.updatePhone({ lifecycleState: 'active' });
    },
  ],
])('cleanup on Android %s', (_trigger, triggerCleanup) => {
  it.each([
    ['keeps a file of 59 minutes', 59 * MS_PER_MINUTE, true],
    ['deletes a file of one hour', MS_PER_HOUR, false],
    ['deletes a file dated in the future', -2 * MS_PER_HOUR, false],
  ])('%s', async (_title, clockOffsetMs, isKept) => {
    const app = await renderReportDetail(buildReport(), { platform: 'android' });
    await pressButton(app.user, 'Share PDF');
    const [sharedFile] = await app.services.exporter.listFiles();

    await app.updatePhone({ clockOffsetMs });
    await triggerCleanup(app);

    const files = await app.services.exporter.listFiles();
    expect(sharedFile && files.includes(sharedFile)).toBe(isKept);
  });
});
