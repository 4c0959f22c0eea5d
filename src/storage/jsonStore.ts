import pLimit from 'p-limit';
import * as v from 'valibot';

import type { FileStorage } from '../services/fileStorage';

const SCHEMA_VERSION = 1;
const MAX_SIZE_BYTES = 1_000_000;
const EXTENSION = '.json';
const TEMPORARY_EXTENSION = '.json.tmp';

const jsonSchema = v.pipe(v.string(), v.parseJson());
const envelopeSchema = v.pipe(
  jsonSchema,
  v.looseObject({ schemaVersion: v.literal(SCHEMA_VERSION) }),
);

export type JsonFile<Data> = {
  /** Without the extension. */
  path: string;
  schema: v.GenericSchema<unknown, Data>;
  /** A cache is rebuilt when invalid, so it has no size limit and its writes are not verified. */
  isCache?: boolean;
};

/** `invalid` covers a corrupt file, an oversized file and another `schemaVersion`. */
export type ReadResult<Data> =
  { status: 'valid'; data: Data } | { status: 'missing' | 'invalid'; data: null };

/**
 * Escapes everything outside ASCII. A file cut inside a UTF-8 sequence would otherwise fail to
 * read, which cannot be told apart from an I/O error on a complete file.
 */
function serialize(data: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...data }).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function parse<Data>(text: string, schema: JsonFile<Data>['schema']): ReadResult<Data> {
  const envelope = v.safeParse(envelopeSchema, text);
  const result = envelope.success ? v.safeParse(schema, envelope.output) : envelope;
  return result.success
    ? { status: 'valid', data: result.output }
    : { status: 'invalid', data: null };
}

function assertReadable(path: string, text: string, schema: v.GenericSchema): void {
  if (text.length > MAX_SIZE_BYTES) {
    throw new Error(`Size of ${path} is ${text.length} bytes; maximum is ${MAX_SIZE_BYTES}`);
  }
  if (parse(text, schema).status !== 'valid') {
    throw new Error(`Data for ${path} does not match its schema`);
  }
}

function getBaseNames(fileNames: string[], extension: string): string[] {
  return fileNames
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => fileName.slice(0, -extension.length));
}

/** Versioned JSON files whose writes survive an interruption. Operations run one at a time. */
export function createJsonStore(files: FileStorage) {
  const enqueue = pLimit(1);
  const hasFile = async (path: string) => (await files.getSizeBytes(path)) !== null;

  /** A move deletes its destination first, so a temporary file can be the only copy. */
  async function recoverWrite(path: string): Promise<void> {
    const temporaryPath = path + TEMPORARY_EXTENSION;
    if (!(await hasFile(temporaryPath))) return;
    const isOnlyCopy =
      !(await hasFile(path + EXTENSION)) &&
      v.safeParse(jsonSchema, await files.readText(temporaryPath)).success;
    if (isOnlyCopy) await files.moveFile(temporaryPath, path + EXTENSION);
    else await files.deleteFile(temporaryPath);
  }

  return {
    /** Rejects on an I/O error. */
    read: <Data>({ path, schema, isCache }: JsonFile<Data>) =>
      enqueue(async (): Promise<ReadResult<Data>> => {
        await recoverWrite(path);
        const sizeBytes = await files.getSizeBytes(path + EXTENSION);
        if (sizeBytes === null) return { status: 'missing', data: null };
        if (!isCache && sizeBytes > MAX_SIZE_BYTES) return { status: 'invalid', data: null };
        return parse(await files.readText(path + EXTENSION), schema);
      }),

    /** Rejects on an I/O error, and for `data` that `read` would report as invalid. */
    write: <Data extends object>({ path, schema, isCache }: JsonFile<Data>, data: Data) =>
      enqueue(async () => {
        const text = serialize(data);
        if (!isCache) assertReadable(path, text, schema);
        await recoverWrite(path);
        await files.writeText(path + TEMPORARY_EXTENSION, text);
        await files.moveFile(path + TEMPORARY_EXTENSION, path + EXTENSION);
      }),

    delete: (path: string) =>
      enqueue(async () => {
        // In the other order, an interruption would leave a temporary file to be recovered.
        await files.deleteFile(path + TEMPORARY_EXTENSION);
        await files.deleteFile(path + EXTENSION);
      }),

    /** Returns names without the extension, after recovering the directory's interrupted writes. */
    listNames: (directory: string) =>
      enqueue(async () => {
        const fileNames = await files.listFileNames(directory);
        const interruptedNames = getBaseNames(fileNames, TEMPORARY_EXTENSION);
        if (interruptedNames.length === 0) return getBaseNames(fileNames, EXTENSION);
        for (const name of interruptedNames) await recoverWrite(`${directory}/${name}`);
        return getBaseNames(await files.listFileNames(directory), EXTENSION);
      }),
  };
}

export type JsonStore = ReturnType<typeof createJsonStore>;
