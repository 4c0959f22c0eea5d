/** Paths are relative to the app's data directory and use "/". No operation is atomic. */
export type FileStorage = {
  /** Creates the data directory and excludes it from backups. */
  initialize: () => Promise<void>;
  /** Returns file names; none for a missing directory. */
  listFileNames: (directory: string) => Promise<string[]>;
  /** Returns `null` for a missing file. */
  getSizeBytes: (path: string) => Promise<number | null>;
  readText: (path: string) => Promise<string>;
  /** Creates missing parent directories. An interruption can leave a partial file. */
  writeText: (path: string, text: string) => Promise<void>;
  /** Deletes the destination, then renames. An interruption can leave only the source. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Does nothing for a missing file. */
  deleteFile: (path: string) => Promise<void>;
};
