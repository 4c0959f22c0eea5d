import {
  compareNewestFirst,
  insertByDate,
  summarizeReport,
  type ReportSummary,
} from '../domain/reportSummary';
import type { JsonStore } from './jsonStore';
import { getReportFile, INDEX_FILE, REPORT_DIRECTORY, type ReportIndex } from './reportFiles';

const EMPTY_INDEX: ReportIndex = { summaries: [], unreadableIds: [] };

function filterIndex(index: ReportIndex, isKept: (reportId: string) => boolean): ReportIndex {
  return {
    summaries: index.summaries.filter(({ id }) => isKept(id)),
    unreadableIds: index.unreadableIds.filter(isKept),
  };
}

function countEntries({ summaries, unreadableIds }: ReportIndex): number {
  return summaries.length + unreadableIds.length;
}

/** The index in memory and its file. The caller runs one operation at a time. */
export function createReportIndexCache(jsonStore: JsonStore) {
  let loadedIndex: ReportIndex | null = null;
  // Entries that may differ from their file. The index file omits them, so that the next launch
  // reads those reports.
  const unverifiedIds = new Set<string>();

  function writeIndex(index: ReportIndex): Promise<void> {
    return jsonStore.write(
      INDEX_FILE,
      filterIndex(index, (id) => !unverifiedIds.has(id)),
    );
  }

  async function replaceIndex(index: ReportIndex): Promise<ReportIndex> {
    loadedIndex = index;
    // After a failed write, the next launch repairs the index from the directory listing.
    await writeIndex(index).catch(() => undefined);
    return index;
  }

  async function addFiles(index: ReportIndex, reportIds: string[]): Promise<ReportIndex> {
    const summaries = [...index.summaries];
    const unreadableIds = [...index.unreadableIds];
    for (const reportId of reportIds) {
      const result = await jsonStore.read(getReportFile(reportId)).catch(() => null);
      // An I/O error can be temporary.
      if (result === null) unverifiedIds.add(reportId);
      if (result?.data) summaries.push(summarizeReport(result.data));
      else unreadableIds.push(reportId);
    }
    // The save order of an added report is unknown.
    if (summaries.length > index.summaries.length) summaries.sort(compareNewestFirst);
    return { summaries, unreadableIds };
  }

  /** Compares the index file with the directory listing, and reads only the unlisted reports. */
  async function loadIndex(): Promise<ReportIndex> {
    const unlistedIds = new Set(await jsonStore.listNames(REPORT_DIRECTORY));
    const storedIndex = (await jsonStore.read(INDEX_FILE).catch(() => null))?.data ?? EMPTY_INDEX;
    // `delete` returns false for an entry without a file and for a duplicate entry.
    const index = filterIndex(storedIndex, (id) => unlistedIds.delete(id));
    const isCurrent = unlistedIds.size === 0 && countEntries(index) === countEntries(storedIndex);
    return isCurrent ? index : replaceIndex(await addFiles(index, [...unlistedIds]));
  }

  async function getIndex(): Promise<ReportIndex> {
    loadedIndex ??= await loadIndex();
    return loadedIndex;
  }

  const getIndexWithout = async (reportId: string) =>
    filterIndex(await getIndex(), (id) => id !== reportId);

  return {
    getIndex,

    /** Makes the next operation compare the index with the directory again. */
    unloadIndex: () => {
      loadedIndex = null;
    },

    /** Must succeed before the report's file is replaced, which the listing would not reveal. */
    invalidateEntry: async (reportId: string) => {
      const index = await getIndex();
      if (countEntries(await getIndexWithout(reportId)) === countEntries(index)) return;
      unverifiedIds.add(reportId);
      await writeIndex(index);
    },

    /** An existing entry keeps its position. A new one goes first, or by date if `isDelayed`. */
    putEntry: async (summary: ReportSummary, isDelayed: boolean) => {
      const entryIndex = (await getIndex()).summaries.findIndex(({ id }) => id === summary.id);
      const index = await getIndexWithout(summary.id);
      if (entryIndex === -1 && isDelayed) index.summaries = insertByDate(index.summaries, summary);
      else index.summaries.splice(Math.max(entryIndex, 0), 0, summary);
      unverifiedIds.delete(summary.id);
      await replaceIndex(index);
    },

    markUnreadable: async (reportId: string) => {
      const index = await getIndexWithout(reportId);
      await replaceIndex({ ...index, unreadableIds: [...index.unreadableIds, reportId] });
    },

    removeEntry: async (reportId: string) => {
      await replaceIndex(await getIndexWithout(reportId));
    },
  };
}
