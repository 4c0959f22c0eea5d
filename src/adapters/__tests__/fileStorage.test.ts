import { Directory } from 'expo-file-system';

import { isIos, phone } from '../../../test-support/nativeMocks';
import { deviceStatus } from '../../../test-support/nativeMocks/deviceStatus';
import { fileStorage } from '../fileStorage';

afterEach(() => jest.restoreAllMocks());

it('excludes the data directory from iCloud backups on iOS', async () => {
  await fileStorage.initialize();

  expect(phone.backupExcludedUris).toEqual(isIos ? [expect.stringContaining('/onceover')] : []);
});

it('keeps existing files when initialised again, even if the backup flag cannot be set', async () => {
  await fileStorage.writeText('settings.json', '{}');
  jest.spyOn(deviceStatus, 'excludeDirectoryFromBackup').mockRejectedValue(new Error('No space'));

  await fileStorage.initialize();

  expect(await fileStorage.readText('settings.json')).toBe('{}');
});

it('creates parent directories when writing', async () => {
  await fileStorage.writeText('reports/a.json', 'text');

  expect(await fileStorage.readText('reports/a.json')).toBe('text');
  expect(await fileStorage.getSizeBytes('reports/a.json')).toBe(4);
});

it('lists file names without creating a File for each', async () => {
  await fileStorage.writeText('reports/a.json', '');
  await fileStorage.writeText('reports/b.json', '');
  const listEntries = jest.spyOn(Directory.prototype, 'list');

  expect(await fileStorage.listFileNames('reports')).toEqual(['a.json', 'b.json']);
  expect(listEntries).not.toHaveBeenCalled();
});

it('replaces the destination when moving', async () => {
  await fileStorage.writeText('reports/a.json', 'old');
  await fileStorage.writeText('reports/a.json.tmp', 'new');

  await fileStorage.moveFile('reports/a.json.tmp', 'reports/a.json');

  expect(await fileStorage.listFileNames('reports')).toEqual(['a.json']);
  expect(await fileStorage.readText('reports/a.json')).toBe('new');
});

it('deletes a file, and does nothing when it is already missing', async () => {
  await fileStorage.writeText('a.json', 'text');

  await fileStorage.deleteFile('a.json');
  await fileStorage.deleteFile('a.json');

  expect(await fileStorage.getSizeBytes('a.json')).toBeNull();
});

it('lists nothing for a missing directory', async () => {
  expect(await fileStorage.listFileNames('missing')).toEqual([]);
});

it('rejects when reading a missing file', async () => {
  await expect(fileStorage.readText('missing.json')).rejects.toThrow();
});
