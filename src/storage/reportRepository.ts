import pLimit from 'p-limit';

import type { Report } from '../domain/report';
import { summarizeReport } from '../domain/reportSummary';
import type { JsonStore } from './jsonStore';
import {
  getPendingFile,
  getReportFile,
  INDEX_FILE,
  PENDING_DIRECTORY,
  REPORT_DIRECTORY,
  type PendingRecord,
} from './reportFiles';
import { createReportIndexCache } from './reportIndexCache';

export type SaveOutcome = 'saved' | 'limit_reached' | 'deleted';

/** Saved and pending reports. Operations span several files and run one at a time, in order. */
export function createReportRepository(jsonStore: JsonStore) {
  const enqueue = pLimit(1);
  const indexCache = createReportIndexCache(jsonStore);
  // Keeps a write that was queued behind a deletion from restoring the report.
  const deletedIds = new Set<string>();
  // When a save is attempted again, later reports may have been saved in the meantime.
  const attemptedIds = new Set<string>();

  async function isSaved(reportId: string): Promise<boolean> {
    return (await indexCache.getIndex()).summaries.some(({ id }) => id === reportId);
  }

  async function writePending(record: PendingRecord): Promise<void> {
    const { id } = record.report;
    if (!deletedIds.has(id)) await jsonStore.write(getPendingFile(id), record);
  }

  /** The report is saved, so a failure only postpones this until the next launch. */
  async function deleteSupersededPending(reportId: string): Promise<void> {
    await jsonStore.delete(getPendingFile(reportId).path).catch(() => undefined);
  }

  async function deleteFiles(reportId: string): Promise<void> {
    // In the other order, an interruption would leave a pending file to be recovered.
    await jsonStore.delete(getPendingFile(reportId).path);
    await jsonStore.delete(getReportFile(reportId).path);
    deletedIds.add(reportId);
  }

  return {
    getIndex: () => enqueue(indexCache.getIndex),

    /** Resolves with `null` unless the report is saved and valid. */
    read: (reportId: string) =>
      enqueue(async () => {
        if (!(await isSaved(reportId))) return null;
        const { status, data } = await jsonStore.read(getReportFile(reportId));
        if (status === 'invalid') await indexCache.markUnreadable(reportId);
        if (status === 'missing') await indexCache.removeEntry(reportId);
        return data;
      }),

    /** Adds or replaces `report`. A new one stays pending while `maxCount` reports are saved. */
    save: (report: Report, maxCount = Infinity) =>
      enqueue(async (): Promise<SaveOutcome> => {
        if (deletedIds.has(report.id)) return 'deleted';
        const isDelayed = attemptedIds.has(report.id);
        attemptedIds.add(report.id);
        const { summaries } = await indexCache.getIndex();
        if (summaries.length >= maxCount && !(await isSaved(report.id))) {
          await writePending({ report, isLimitExempt: false, isFinished: true });
          return 'limit_reached';
        }
        await indexCache.invalidateEntry(report.id);
        await jsonStore.write(getReportFile(report.id), report);
        await indexCache.putEntry(summarizeReport(report), isDelayed);
        await deleteSupersededPending(report.id);
        return 'saved';
      }),

    savePending: (record: PendingRecord) => enqueue(() => writePending(record)),

    /** Resolves with the valid pending reports that are not saved, oldest first. */
    listPending: () =>
      enqueue(async () => {
        const records: PendingRecord[] = [];
        for (const reportId of await jsonStore.listNames(PENDING_DIRECTORY)) {
          if (await isSaved(reportId)) {
            await deleteSupersededPending(reportId);
          } else {
            const result = await jsonStore.read(getPendingFile(reportId)).catch(() => null);
            if (result?.data) records.push(result.data);
            if (result?.data?.isFinished) attemptedIds.add(reportId);
          }
        }
        const getTimeMs = ({ report }: PendingRecord) => Date.parse(report.createdAt);
        return records.sort((first, second) => getTimeMs(first) - getTimeMs(second));
      }),

    /** Deletes a saved or pending report. Resolves with whether it was saved. */
    delete: (reportId: string) =>
      enqueue(async () => {
        const wasSaved = await isSaved(reportId);
        await deleteFiles(reportId);
        await indexCache.removeEntry(reportId);
        return wasSaved;
      }),

    /** Includes unreadable files. */
    deleteAll: () =>
      enqueue(async () => {
        indexCache.unloadIndex();
        for (const directory of [PENDING_DIRECTORY, REPORT_DIRECTORY]) {
          for (const reportId of await jsonStore.listNames(directory)) await deleteFiles(reportId);
        }
        // The index holds titles, so it must not outlive the reports when it cannot be rewritten.
        await jsonStore.delete(INDEX_FILE.path);
      }),
  };
}
