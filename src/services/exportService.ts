import type { ExportFormat } from '../domain/settings';

export type ExportFile = {
  /** Names the cache subdirectory that holds this one file. */
  id: string;
  createdAtMs: number;
};

export type ExportContent = {
  format: ExportFormat;
  /** Including the extension. */
  fileName: string;
  /** HTML for `pdf`, the file's text for `text`. */
  body: string;
};

export type ExportService = {
  /** A rejected call leaves no file. */
  createFile: (content: ExportContent) => Promise<ExportFile>;
  /**
   * Opens the system share sheet, and resolves for both sharing and cancelling. On Android the
   * receiving app may read the file after that.
   */
  shareFile: (file: ExportFile) => Promise<void>;
  listFiles: () => Promise<ExportFile[]>;
  deleteFile: (file: ExportFile) => Promise<void>;
};
