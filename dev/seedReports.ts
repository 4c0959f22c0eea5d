import type { Report } from '../src/domain/report';
import type { FileStorage } from '../src/services/fileStorage';
import { createRepositories } from '../src/storage/repositories';

/** Stores `reports`, oldest first, as the app would have. */
export async function seedReports(files: FileStorage, reports: Report[]): Promise<void> {
  const repositories = createRepositories(files);
  for (const report of reports) await repositories.reports.save(report);
}
