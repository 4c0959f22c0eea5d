import type { Report } from '../src/domain/report';
import { summarizeReport } from '../src/domain/reportSummary';
import type { FileStorage } from '../src/services/fileStorage';
import { createJsonStore } from '../src/storage/jsonStore';
import { getReportFile, INDEX_FILE } from '../src/storage/reportFiles';

/** Stores `reports`, oldest first, as the app would have, but writes the index only once. */
export async function seedReports(files: FileStorage, reports: Report[]): Promise<void> {
  if (reports.length === 0) return;
  const jsonStore = createJsonStore(files);
  for (const report of reports) await jsonStore.write(getReportFile(report.id), report);
  const summaries = reports.map(summarizeReport).reverse();
  await jsonStore.write(INDEX_FILE, { summaries, unreadableIds: [] });
}
