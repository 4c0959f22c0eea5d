import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { getIosDeviceStatus } from '../../modules/device-status';
import type { FileStorage } from '../services/fileStorage';
import { deleteIfExists } from './deleteIfExists';
import { ignoreRejection } from './nativeCall';

const getDataDirectory = () => new Directory(Paths.document, 'onceover');
const getFile = (path: string) => new File(getDataDirectory(), path);

function ensureDirectory(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true });
}

/** Most expo-file-system calls are synchronous; this turns their exceptions into rejections. */
function toPromise<Value>(operation: () => Value | Promise<Value>): Promise<Value> {
  return Promise.resolve().then(operation);
}

export const fileStorage: FileStorage = {
  initialize: () =>
    toPromise(() => {
      const directory = getDataDirectory();
      ensureDirectory(directory);
      // Android excludes it in the manifest. The iOS flag persists and is set again at each launch,
      // so a failure (a full disk) must not keep the app from opening.
      if (Platform.OS === 'ios') {
        ignoreRejection(getIosDeviceStatus().excludeDirectoryFromBackup(directory.uri));
      }
    }),

  listFileNames: (path) =>
    toPromise(() => {
      const directory = new Directory(getDataDirectory(), path);
      // `list` creates a native object and parses two URLs per entry, which would slow each launch.
      return directory.exists ? (directory.info().files ?? []) : [];
    }),

  getSizeBytes: (path) =>
    toPromise(() => {
      const file = getFile(path);
      return file.exists ? file.size : null;
    }),

  readText: (path) => toPromise(() => getFile(path).text()),

  writeText: (path, text) =>
    toPromise(() => {
      const file = getFile(path);
      ensureDirectory(file.parentDirectory);
      file.write(text);
    }),

  moveFile: (sourcePath, destinationPath) =>
    toPromise(() => {
      const destination = getFile(destinationPath);
      ensureDirectory(destination.parentDirectory);
      return getFile(sourcePath).move(destination, { overwrite: true });
    }),

  deleteFile: (path) => toPromise(() => deleteIfExists(getFile(path))),
};
