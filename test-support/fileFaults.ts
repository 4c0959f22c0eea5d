import type { FileStorage } from '../src/services/fileStorage';

/** `error` fails one operation. `kill` also fails every later one, until `isKilled` is reset. */
export type FileFault = {
  kind: 'error' | 'kill';
  /** How much of the operation happens: for `partial`, half a write or a move's deletion. */
  progress: 'none' | 'partial' | 'complete';
};

/** Wraps `files`, applying each fault at the operation with its zero-based index. */
export function injectFileFaults(files: FileStorage, faultByIndex: Map<number, FileFault>) {
  const counters = { operationCount: 0, faultCount: 0, isKilled: false };

  async function runOperation<Value>(run: () => Promise<Value>, runPartly?: () => Promise<void>) {
    if (counters.isKilled) throw new Error('The process was killed');
    const fault = faultByIndex.get(counters.operationCount);
    counters.operationCount += 1;
    if (!fault) return run();

    if (fault.progress === 'partial') await runPartly?.();
    if (fault.progress === 'complete') await run();
    counters.faultCount += 1;
    counters.isKilled = fault.kind === 'kill';
    throw new Error(`Injected ${fault.kind} at operation ${counters.operationCount - 1}`);
  }

  const faultyFiles: FileStorage = {
    initialize: files.initialize,
    listFileNames: (directory) => runOperation(() => files.listFileNames(directory)),
    getSizeBytes: (path) => runOperation(() => files.getSizeBytes(path)),
    readText: (path) => runOperation(() => files.readText(path)),
    deleteFile: (path) => runOperation(() => files.deleteFile(path)),
    writeText: (path, text) =>
      runOperation(
        () => files.writeText(path, text),
        () => files.writeText(path, text.slice(0, text.length / 2)),
      ),
    moveFile: (sourcePath, destinationPath) =>
      runOperation(
        () => files.moveFile(sourcePath, destinationPath),
        () => files.deleteFile(destinationPath),
      ),
  };
  return { files: faultyFiles, counters };
}
