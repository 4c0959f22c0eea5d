import { Directory, Paths } from 'expo-file-system';

import { phone } from '../../../test-support/nativeMocks';
import {
  createPendingPromise,
  runTimersUntilSettled,
  setUpFakeTimers,
} from '../../../test-support/nativeMocks/adapterTestUtils';
import { expoPrint, expoSharing } from '../../../test-support/nativeMocks/files';
import type { ExportContent } from '../../services/exportService';
import { MS_PER_HOUR } from '../../utils/dates';
import { createExportService } from '../createExportService';

const PDF_CONTENT: ExportContent = { format: 'pdf', fileName: 'Report.pdf', body: '<p>OK</p>' };
const TEXT_CONTENT: ExportContent = { format: 'text', fileName: 'Report.txt', body: 'OK' };

setUpFakeTimers();

const hasPrintDirectory = () => new Directory(Paths.cache, 'Print').exists;

it.each([
  [PDF_CONTENT, 'application/pdf'],
  [TEXT_CONTENT, 'text/plain'],
])('shares %j under its file name as %s', async (content, mimeType) => {
  const exporter = createExportService();

  const file = await exporter.createFile(content);
  await exporter.shareFile(file);

  const uri = `${Paths.cache.uri}exports/${file.id}/${content.fileName}`;
  expect(phone.sharedFiles).toEqual([{ uri, mimeType, content: content.body }]);
});

it.each([
  ['en-US', 612, 792],
  ['fr-CA', 612, 792],
  ['zh-Hans-US-u-hc-h23', 612, 792],
  ['en-GB', 595, 842],
  ['ca-ES', 595, 842],
  ['en', 595, 842],
])('prints for locale %s at %d×%d pt with 36 pt margins', async (locale, width, height) => {
  const options = new Intl.DateTimeFormat().resolvedOptions();
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ ...options, locale });

  await createExportService().createFile(PDF_CONTENT);

  expect(phone.printJobs).toMatchObject([
    { width, height, margins: { top: 36, right: 36, bottom: 36, left: 36 } },
  ]);
});

it('keeps exports of the same name apart and lists their creation times after a restart', async () => {
  const exporter = createExportService();
  const createdAtMs = Date.now();
  const [first, second] = await Promise.all([
    exporter.createFile(PDF_CONTENT),
    exporter.createFile(PDF_CONTENT),
  ]);

  await exporter.deleteFile(first);
  await exporter.deleteFile(first);

  expect(await createExportService().listFiles()).toEqual([{ id: second.id, createdAtMs }]);
});

it('leaves nothing in the directory of expo-print', async () => {
  await createExportService().createFile(PDF_CONTENT);

  expect(hasPrintDirectory()).toBe(false);
});

it('deletes the output of an interrupted print at the next listing', async () => {
  await expoPrint.printToFileAsync({ html: '<p>OK</p>' });

  await createExportService().listFiles();

  expect(hasPrintDirectory()).toBe(false);
});

it('rejects and leaves no file when printing hangs', async () => {
  jest.spyOn(expoPrint, 'printToFileAsync').mockReturnValue(createPendingPromise());
  const exporter = createExportService();

  await expect(runTimersUntilSettled(exporter.createFile(PDF_CONTENT))).rejects.toThrow(
    'did not settle',
  );
  expect(await exporter.listFiles()).toEqual([]);
});

it('does not time out the share sheet', async () => {
  jest
    .spyOn(expoSharing, 'shareAsync')
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, MS_PER_HOUR)));
  const exporter = createExportService();
  const file = await exporter.createFile(TEXT_CONTENT);

  await expect(runTimersUntilSettled(exporter.shareFile(file))).resolves.toBeUndefined();
});
