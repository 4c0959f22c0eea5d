import { screen } from '@testing-library/react-native';

import type { Scenario } from '../../../../../dev/prepareScenario';
import { pressButton, waitForText, waitUntil } from '../../../../../test-support/interactions';
import { advanceTime, renderApp } from '../../../../../test-support/renderApp';
import {
  openHardwareTest,
  passLiveAction,
  startHardwareTest,
  typeDigits,
  waitForSpokenDigits,
  type RunnerDriver,
} from '../../../../../test-support/runnerSteps';
import { waitForSavedResult } from '../../../../../test-support/savedReports';

async function startSpeakerTest(scenario: Scenario = {}) {
  const app = await renderApp(scenario);
  await startHardwareTest(app.user, 'Speaker');
  return app;
}

async function typeWrongDigits(app: RunnerDriver) {
  const digits = await waitForSpokenDigits(app);
  await typeDigits(
    app.user,
    digits.map((digit) => String((Number(digit) + 1) % 10)),
  );
}

it('plays the tone and then three digits', async () => {
  const { phone } = await startSpeakerTest();

  expect(phone.get().playedClips.join(' ')).toMatch(/^tone \d \d \d$/);
});

it('passes on a match after a mismatch', async () => {
  const app = await startSpeakerTest();
  await typeWrongDigits(app);

  await passLiveAction(app, 'speaker');

  expect(await waitForSavedResult(app)).toMatchObject({
    status: 'passed',
    reason: 'auto',
    metrics: { attemptCount: 2, volumePercent: 70 },
  });
});

it('fails on the third mismatch', async () => {
  const app = await startSpeakerTest();

  for (let count = 0; count < 3; count += 1) await typeWrongDigits(app);
  await pressButton(app.user, 'Finish and see report');

  expect(await waitForSavedResult(app)).toMatchObject({
    status: 'failed',
    reason: 'auto',
    failureCode: 'digits_mismatch',
  });
});

it('replays the same digits without using an attempt', async () => {
  const app = await startSpeakerTest();
  const digits = await waitForSpokenDigits(app);

  await pressButton(app.user, 'Replay');
  await typeDigits(app.user, digits);

  expect(await waitForSavedResult(app)).toMatchObject({
    status: 'passed',
    metrics: { attemptCount: 1 },
  });
});

it.each([
  ['I can’t hear it', 'no_sound'],
  ['Sounds distorted', 'distorted_sound'],
])('records "%s" as failed by the user', async (label, failureCode) => {
  const app = await startSpeakerTest();

  await pressButton(app.user, label);
  await pressButton(app.user, 'Finish and see report');

  expect(await waitForSavedResult(app)).toMatchObject({
    status: 'failed',
    reason: 'user',
    failureCode,
  });
});

it('updates the volume warning live', async () => {
  const { user, updatePhone } = await renderApp({ volume: 0.2 });
  await openHardwareTest(user, 'Speaker');
  await waitForText('Volume is at 20%');

  await updatePhone({ volume: 0.3 });
  await advanceTime(600);

  expect(screen.queryByText(/Volume is at/)).toBeNull();
});

it('does not accept a failure of a playback below 30% volume', async () => {
  const app = await startSpeakerTest({ volume: 0.1 });
  await waitForSpokenDigits(app);
  await app.updatePhone({ volume: 0.8 });
  await advanceTime(600);

  await pressButton(app.user, 'I can’t hear it');

  expect(screen.getByText('Turn the volume up')).toBeOnTheScreen();
});

it('accepts the failure after a replay at a higher volume', async () => {
  const { user, updatePhone } = await startSpeakerTest({ volume: 0.1 });
  await pressButton(user, 'I can’t hear it');
  await updatePhone({ volume: 0.8 });
  await pressButton(user, 'Replay');

  await pressButton(user, 'I can’t hear it');

  expect(screen.getByRole('heading', { name: 'Failed' })).toBeOnTheScreen();
});

it('returns to the instruction when headphones connect during playback', async () => {
  const { updatePhone } = await startSpeakerTest();

  await updatePhone({ isHeadsetConnected: true });
  await advanceTime(600);

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('waits for a screen reader to stop speaking before it plays', async () => {
  const { phone } = await startSpeakerTest({ isScreenReaderEnabled: true });

  await advanceTime(3000);

  expect(phone.get().playedClips).toEqual([]);
});

it('does not carry the second tap of a double tap into the next try', async () => {
  const app = await startSpeakerTest();
  await typeWrongDigits(app);

  await typeDigits(app.user, ['5']);

  expect(screen.getByLabelText('Typed digits: none')).toBeOnTheScreen();
});

it('tells a screen reader that headphones stopped the test', async () => {
  const { phone, updatePhone } = await startSpeakerTest();

  await updatePhone({ isHeadsetConnected: true });
  await advanceTime(600);

  expect(phone.get().announcements.at(-1)).toMatch(/^Headphones are connected/);
});

it('tells a screen reader to turn the volume up', async () => {
  const { user, phone } = await startSpeakerTest({ volume: 0.1 });

  await pressButton(user, 'I can’t hear it');

  expect(phone.get().announcements.at(-1)).toBe('Turn the volume up');
});

it('announces nothing until the digits have been played', async () => {
  const { phone } = await startSpeakerTest({ isScreenReaderEnabled: true });
  await waitUntil(() => phone.get().heldResources.includes('player'));
  const { announcements } = phone.get();

  await advanceTime(3000);

  expect(phone.get()).toMatchObject({ announcements, heldResources: ['wakeLock', 'player'] });
});

it('prompts a screen reader user once the digits have been played', async () => {
  const app = await startSpeakerTest({ isScreenReaderEnabled: true });

  await waitForSpokenDigits(app);

  expect(app.phone.get().announcements.at(-1)).toBe('Type the digits');
});
