import type { FileStorage } from '../../src/services/fileStorage';
import type { FakePhone } from './fakePhone';

export type FakeFileStorage = FileStorage & { textByPath: Map<string, string> };

/** Runs `operation` asynchronously, turning a throw into a rejection. */
const defer = <Value>(operation: () => Value) => Promise.resolve().then(operation);

export function createFakeFileStorage(phone: FakePhone): FakeFileStorage {
  const textByPath = new Map<string, string>();

  function getText(path: string): string {
    const text = textByPath.get(path);
    if (text === undefined) throw new Error(`File ${path} does not exist`);
    return text;
  }

  return {
    textByPath,
    initialize: () =>
      defer(() => {
        if (phone.get().isStorageUnreadable) throw new Error('The data directory is unreadable');
      }),
    listFileNames: (directory) =>
      defer(() =>
        [...textByPath.keys()]
          .filter((path) => path.startsWith(`${directory}/`))
          .map((path) => path.slice(directory.length + 1)),
      ),
    getSizeBytes: (path) =>
      defer(() => (textByPath.has(path) ? new TextEncoder().encode(getText(path)).length : null)),
    readText: (path) => defer(() => getText(path)),
    writeText: (path, text) =>
      defer(() => {
        const { isDiskFull } = phone.get();
        textByPath.set(path, isDiskFull ? text.slice(0, text.length / 2) : text);
        if (isDiskFull) throw new Error(`No space left on device while writing ${path}`);
      }),
    moveFile: (sourcePath, destinationPath) =>
      defer(() => {
        textByPath.set(destinationPath, getText(sourcePath));
        textByPath.delete(sourcePath);
      }),
    deleteFile: (path) =>
      defer(() => {
        textByPath.delete(path);
      }),
  };
}
