import { fireEvent, screen } from '@testing-library/react-native';

import { renderChecklist, renderChecklistItem } from '../../../../test-support/checklistSteps';
import { openTab, pressButton } from '../../../../test-support/interactions';
import { PLATFORM } from '../../../../test-support/renderApp';
import { readSavedReports } from '../../../../test-support/savedReports';
import { LOOKUPS } from '../lookups';

const ACCOUNT_LOCK_TITLE = PLATFORM === 'ios' ? 'Activation Lock' : 'Account lock';
const ITEM_COUNT = PLATFORM === 'ios' ? 13 : 12;

it('walks through every item and returns to the overview', async () => {
  const { user } = await renderChecklist();

  await pressButton(user, 'Start');
  for (let index = 0; index < ITEM_COUNT; index += 1) await pressButton(user, 'Fine');

  expect(screen.getByText(`${ITEM_COUNT} of ${ITEM_COUNT} checked`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

it('saves a problem at once, without changing the counts or the overall result', async () => {
  const app = await renderChecklistItem('IMEI matches the box');

  await pressButton(app.user, 'Problem');

  expect(await readSavedReports(app)).toMatchObject([
    {
      passed: 8,
      failed: 0,
      overall: 'ok',
      checklist: { answers: { imei: { source: 'tester', status: 'problem' } } },
    },
  ]);
});

it('shows a problem on the card and in Report Detail after a restart', async () => {
  const app = await renderChecklistItem('Test call');
  await pressButton(app.user, 'Problem');

  await app.restartApp();
  await openTab(app.user, 'Reports');
  await pressButton(app.user, /\. OK, 1 checklist problem\. /);

  expect(screen.getByText('1 checklist problem')).toBeOnTheScreen();
  expect(screen.getByText('Test call')).toBeOnTheScreen();
  expect(screen.getByText('Entered by tester')).toBeOnTheScreen();
});

it('removes the checklist when its only answer is reset', async () => {
  const checklist = { answers: { imei: { source: 'tester', status: 'fine' } } } as const;
  const app = await renderChecklistItem('IMEI matches the box', { checklist });

  await pressButton(app.user, 'Not checked');

  expect(await app.readChecklist()).toBeUndefined();
});

it('keeps an answer whose write failed and saves it on Retry', async () => {
  const app = await renderChecklistItem('IMEI matches the box');
  await app.updatePhone({ isDiskFull: true });
  await pressButton(app.user, 'Fine');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  await pressButton(app.user, 'Not checked');

  await app.updatePhone({ isDiskFull: false });
  await pressButton(app.user, 'Retry');

  expect(await app.readChecklist()).toMatchObject({ answers: { imei: { status: 'fine' } } });
});

it('ends with the account lock, and leads to sharing before the erase', async () => {
  const { user } = await renderChecklistItem(ACCOUNT_LOCK_TITLE);
  expect(screen.getByText(`${ITEM_COUNT} of ${ITEM_COUNT}`)).toBeOnTheScreen();
  expect(screen.getByText('Share the report first')).toBeOnTheScreen();

  await pressButton(user, 'Go to the report');

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
});

it('never names the other platform', () => {
  expect(JSON.stringify(LOOKUPS.ios)).not.toMatch(/Android|Google/);
  expect(JSON.stringify(LOOKUPS.android)).not.toMatch(/iPhone|Apple|Face ID|Settings > General/);
});

describe('battery capacity', () => {
  const getField = () => screen.getByLabelText('Maximum capacity in percent');

  async function typeCapacity(text: string) {
    const checklist = { answers: {}, batteryCapacityPercent: 90 };
    const app = await renderChecklistItem('Battery capacity', { checklist });
    await pressButton(app.user, 'Enter maximum capacity');
    fireEvent.changeText(getField(), text);
    return app;
  }

  it('saves a number with spaces and a percent sign', async () => {
    const app = await typeCapacity(' 87 % ');

    await pressButton(app.user, 'Done');

    expect(screen.getByText('87%')).toBeOnTheScreen();
    expect(await app.readChecklist()).toEqual({ answers: {}, batteryCapacityPercent: 87 });
  });

  it.each(['Done', 'Close'])('keeps invalid text and explains it after %s', async (label) => {
    const app = await typeCapacity('870');

    await pressButton(app.user, label);

    expect(getField()).toHaveDisplayValue('870');
    expect(screen.getByText(/^Enter a whole number from 1 to 100/)).toBeOnTheScreen();
  });

  it('keeps the saved value when invalid text is discarded', async () => {
    const app = await typeCapacity('8.5');
    await pressButton(app.user, 'Done');

    await pressButton(app.user, 'Discard');

    expect(await app.readChecklist()).toMatchObject({ batteryCapacityPercent: 90 });
  });

  it('saves the typed number when the user leaves for Settings', async () => {
    const app = await typeCapacity('83');

    await app.updatePhone({ lifecycleState: 'background' });

    expect(await app.readChecklist()).toMatchObject({ batteryCapacityPercent: 83 });
  });
});
