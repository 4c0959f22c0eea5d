import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import pLimit from 'p-limit';

import type { ExportContent, ExportFile, ExportService } from '../services/exportService';
import { deleteIfExists } from './deleteIfExists';
import { deletePrintDirectory, printPdf } from './printPdf';

const getExportsDirectory = () => new Directory(Paths.cache, 'exports');
const getFileDirectory = ({ id }: ExportFile) => new Directory(getExportsDirectory(), id);

// An id starts with the creation time, which Android cannot read from a directory before API 26.
const createId = () => `${Date.now()}-${randomUUID()}`;
const toExportFile = (id: string): ExportFile => ({ id, createdAtMs: parseInt(id, 10) || 0 });

async function createFile({ format, fileName, body }: ExportContent): Promise<ExportFile> {
  const exportFile = toExportFile(createId());
  const directory = getFileDirectory(exportFile);
  try {
    directory.create({ intermediates: true });
    const file = new File(directory, fileName);
    if (format === 'pdf') await printPdf(body, file);
    else file.write(body);
    return exportFile;
  } catch (error) {
    deleteIfExists(directory);
    throw error;
  }
}

async function shareFile(exportFile: ExportFile): Promise<void> {
  const [file] = getFileDirectory(exportFile).list();
  if (!file) throw new Error(`Export directory ${exportFile.id} is empty`);
  const mimeType = file.name.endsWith('.pdf') ? 'application/pdf' : 'text/plain';
  await shareAsync(file.uri, { mimeType });
}

function listFiles(): ExportFile[] {
  // Every cleanup starts with this listing, and no caller knows of expo-print's directory.
  deletePrintDirectory();
  const directory = getExportsDirectory();
  return directory.exists ? directory.list().map(({ name }) => toExportFile(name)) : [];
}

export function createExportService(): ExportService {
  // Serialised, so that a cleanup never deletes a PDF that is still being printed.
  const enqueue = pLimit(1);
  return {
    createFile: (content) => enqueue(createFile, content),
    shareFile,
    listFiles: () => enqueue(listFiles),
    deleteFile: (exportFile) => enqueue(() => deleteIfExists(getFileDirectory(exportFile))),
  };
}
