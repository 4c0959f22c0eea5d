import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';
import type { FilePrintOptions } from 'expo-print';
import type { SharingOptions } from 'expo-sharing';

import { phone } from './phone';

// expo-file-system ships an in-memory mock, which jest-expo installs.
export function resetFiles(): void {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}

export const expoFileSystemLegacy = {
  getFreeDiskStorageAsync: () => Promise.resolve(phone.importantUsageCapacityBytes),
};

export const expoPrint = {
  /** The file holds the HTML in place of PDF data. */
  printToFileAsync(options: FilePrintOptions) {
    phone.printJobs.push(options);
    const directory = new Directory(Paths.cache, 'Print');
    directory.create({ idempotent: true });
    const file = new File(directory, `${randomUUID()}.pdf`);
    file.write(options.html ?? '');
    return Promise.resolve({ uri: file.uri, numberOfPages: 1 });
  },
};

export const expoSharing = {
  async shareAsync(uri: string, { mimeType }: SharingOptions) {
    phone.sharedFiles.push({ uri, mimeType, content: await new File(uri).text() });
  },
};
