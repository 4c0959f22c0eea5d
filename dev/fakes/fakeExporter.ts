import type { ClockService } from '../../src/services/clockService';
import type { ExportContent, ExportFile, ExportService } from '../../src/services/exportService';
import type { FakePhone } from './fakePhone';

export type FakeExporter = ExportService & {
  /** Everything that was passed to the share sheet, in order. */
  sharedContents: ExportContent[];
};

/** Stands in for the share sheet in the browser preview, which shows the PDF as its HTML. */
function openInNewTab({ format, body }: ExportContent): void {
  if (typeof document === 'undefined') return;
  const type = `text/${format === 'pdf' ? 'html' : 'plain'};charset=utf-8`;
  window.open(URL.createObjectURL(new Blob([body], { type })));
}

export function createFakeExporter(phone: FakePhone, clock: ClockService): FakeExporter {
  const entryById = new Map<string, { file: ExportFile; content: ExportContent }>();
  const sharedContents: ExportContent[] = [];
  return {
    sharedContents,
    createFile: (content) => {
      if (phone.get().isDiskFull) return Promise.reject(new Error('No space left on device'));
      const file = { id: crypto.randomUUID(), createdAtMs: clock.getEpochMs() };
      entryById.set(file.id, { file, content });
      return Promise.resolve(file);
    },
    shareFile: ({ id }) => {
      const entry = entryById.get(id);
      const { shareBehavior } = phone.get();
      if (!entry || shareBehavior === 'rejecting') {
        return Promise.reject(new Error(`Could not share export ${id}`));
      }
      sharedContents.push(entry.content);
      openInNewTab(entry.content);
      return shareBehavior === 'hanging' ? new Promise(() => undefined) : Promise.resolve();
    },
    listFiles: () => Promise.resolve([...entryById.values()].map(({ file }) => file)),
    deleteFile: ({ id }) => {
      entryById.delete(id);
      return Promise.resolve();
    },
  };
}
