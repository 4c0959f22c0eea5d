import pLimit from 'p-limit';
import * as v from 'valibot';

import type { FileStorage } from '../services/fileStorage';

const SCHEMA_VERSION = 1;

export type JsonStore = {
  /** Resolves with `null` for a missing or invalid file. */
  read: <Data>(path: string, schema: v.GenericSchema<unknown, Data>) => Promise<Data | null>;
  write: (path: string, data: object) => Promise<void>;
};

export function createJsonStore(files: FileStorage): JsonStore {
  const enqueue = pLimit(1);
  return {
    read: (path, schema) =>
      enqueue(async () => {
        if ((await files.getSizeBytes(path)) === null) return null;
        const fileSchema = v.pipe(v.string(), v.parseJson(), schema);
        const result = v.safeParse(fileSchema, await files.readText(path));
        return result.success ? result.output : null;
      }),
    write: (path, data) =>
      enqueue(async () => {
        const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...data });
        await files.writeText(`${path}.tmp`, text);
        await files.moveFile(`${path}.tmp`, path);
      }),
  };
}
