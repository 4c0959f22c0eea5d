import * as v from 'valibot';

import { createFakeFileStorage } from '../../../dev/fakes/fakeFileStorage';
import { createFakePhone } from '../../../dev/fakes/fakePhone';
import { createJsonStore } from '../jsonStore';

const NOTE_FILE = {
  path: 'note',
  schema: v.object({ text: v.string(), count: v.optional(v.number()) }),
};

const serializeNote = (text: string) => JSON.stringify({ schemaVersion: 1, text });

function prepareJsonStore(initialFiles: Record<string, string> = {}) {
  const phone = createFakePhone('ios', {});
  const files = createFakeFileStorage(phone);
  for (const [path, text] of Object.entries(initialFiles)) files.textByPath.set(path, text);
  const jsonStore = createJsonStore(files);
  const readText = async () => (await jsonStore.read(NOTE_FILE)).data?.text;
  return { phone, textByPath: files.textByPath, jsonStore, readText };
}

it('stores any text as ASCII and reads it back unchanged', async () => {
  const { jsonStore, textByPath, readText } = prepareJsonStore();
  const text = '👨‍👩‍👧 مرحبا 你好 "</td>';

  await jsonStore.write(NOTE_FILE, { text });

  expect(textByPath.get('note.json')).toMatch(/^[ -~]+$/);
  expect(await readText()).toBe(text);
});

it('applies concurrent writes in order', async () => {
  const { jsonStore, readText } = prepareJsonStore();

  await Promise.all(['a', 'b', 'c'].map((text) => jsonStore.write(NOTE_FILE, { text })));

  expect(await readText()).toBe('c');
});

it('completes a write of which only the temporary file is left', async () => {
  const { textByPath, readText } = prepareJsonStore({ 'note.json.tmp': serializeNote('new') });

  expect(await readText()).toBe('new');
  expect([...textByPath.keys()]).toEqual(['note.json']);
});

it('discards a half-written temporary file', async () => {
  const { jsonStore, textByPath } = prepareJsonStore({ 'note.json.tmp': '{"schemaVers' });

  expect((await jsonStore.read(NOTE_FILE)).status).toBe('missing');
  expect(textByPath.size).toBe(0);
});

it('keeps the only copy, in the temporary file, when the next write fails too', async () => {
  const { jsonStore, phone, readText } = prepareJsonStore({
    'note.json.tmp': serializeNote('only'),
  });
  phone.update({ isDiskFull: true });

  await expect(jsonStore.write(NOTE_FILE, { text: 'next' })).rejects.toThrow('No space');

  expect(await readText()).toBe('only');
});

it.each([
  ['exceeds the size limit', { text: '你'.repeat(400_000) }, 'maximum is 1000000'],
  ['does not survive JSON', { text: 'new', count: Infinity }, 'does not match its schema'],
])('refuses data that %s, and keeps the old file', async (_description, data, message) => {
  const { jsonStore, readText } = prepareJsonStore({ 'note.json': serializeNote('old') });

  await expect(jsonStore.write(NOTE_FILE, data)).rejects.toThrow(message);

  expect(await readText()).toBe('old');
});
