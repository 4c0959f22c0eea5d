import { fireEvent, screen } from '@testing-library/react-native';

import { buildReport } from '../../../../dev/sampleReports';
import { pressButton } from '../../../../test-support/interactions';
import { advanceTime } from '../../../../test-support/renderApp';
import { renderReportDetail } from '../../../../test-support/reportDetailSteps';
import { readSavedReports } from '../../../../test-support/savedReports';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

const FIELDS = {
  title: { button: /edit title$/, label: 'Title' },
  note: { button: 'Add a note', label: 'Report note' },
  resultNote: { button: 'Add Speaker note', label: 'Speaker note' },
};

type FieldName = keyof typeof FIELDS;

async function startEditing(fieldName: FieldName, text: string) {
  const app = await renderReportDetail(buildReport({ title: 'Day one' }));
  await pressButton(app.user, FIELDS[fieldName].button);
  fireEvent.changeText(screen.getByLabelText(FIELDS[fieldName].label), text);

  async function readStoredText() {
    const [stored] = await readSavedReports(app);
    const resultNote = stored?.results.find(({ testId }) => testId === 'speaker')?.note;
    return { title: stored?.title, note: stored?.note, resultNote }[fieldName];
  }
  return { ...app, readStoredText };
}

describe.each<[FieldName, number]>([
  ['title', 60],
  ['note', 500],
  ['resultNote', 200],
])('the %s', (fieldName, maxLength) => {
  it('is trimmed, saved and shown as the text that was typed', async () => {
    const text = `<script></td> "a" 'b' الشاشة 屏幕 Screen: Passed`;
    const { user, readStoredText } = await startEditing(fieldName, `  ${text} `);

    await pressButton(user, 'Done');

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(await readStoredText()).toBe(text);
  });

  it(`keeps a family emoji whole at the limit of ${maxLength}`, async () => {
    const textAtLimit = 'a'.repeat(maxLength - 1) + FAMILY_EMOJI;
    const { user, readStoredText } = await startEditing(fieldName, textAtLimit + FAMILY_EMOJI);

    await pressButton(user, 'Done');

    expect(await readStoredText()).toBe(textAtLimit);
  });
});

it('falls back to the default title when the title is only spaces', async () => {
  const { user, readStoredText } = await startEditing('title', '   ');

  await pressButton(user, 'Done');

  expect(await readStoredText()).toBe('Check 10 Jan 2027');
});

it('treats a note of only spaces as no note', async () => {
  const { user } = await startEditing('note', ' \n ');

  await pressButton(user, 'Done');

  expect(screen.getByRole('button', { name: 'Add a note' })).toBeOnTheScreen();
});

it('saves the text when the sheet is closed without Done', async () => {
  const { user, readStoredText } = await startEditing('note', 'Kept');

  await pressButton(user, 'Close');

  expect(await readStoredText()).toBe('Kept');
});

it('saves the text when the screen closes under the sheet', async () => {
  const { readStoredText } = await startEditing('note', 'Kept');

  screen.unmount();
  await advanceTime(0);

  expect(await readStoredText()).toBe('Kept');
});

it.each(['inactive', 'background'] as const)(
  'saves the text and keeps the editor open when the app becomes %s',
  async (lifecycleState) => {
    const { updatePhone, readStoredText } = await startEditing('resultNote', 'Kept ');

    await updatePhone({ lifecycleState });

    expect(await readStoredText()).toBe('Kept');
    expect(screen.getByLabelText('Speaker note')).toHaveDisplayValue('Kept ');
  },
);

it('writes no file when the text is unchanged', async () => {
  const { user, services } = await startEditing('title', 'Day one');
  const writeText = jest.spyOn(services.files, 'writeText');

  await pressButton(user, 'Done');

  expect(writeText).not.toHaveBeenCalled();
});

it('keeps an edit on screen when the disk is full, and saves it on Retry', async () => {
  const { user, updatePhone, readStoredText } = await startEditing('title', 'For sale');
  await updatePhone({ isDiskFull: true });

  await pressButton(user, 'Done');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByText('For sale')).toBeOnTheScreen();

  await updatePhone({ isDiskFull: false });
  await pressButton(user, 'Retry');
  expect(await readStoredText()).toBe('For sale');
});
