import { screen } from '@testing-library/react-native';

import type { Scenario } from '../../../../../dev/prepareScenario';
import { pressButton, waitForText } from '../../../../../test-support/interactions';
import { advanceTime, renderApp } from '../../../../../test-support/renderApp';
import { openHardwareTest, startHardwareTest } from '../../../../../test-support/runnerSteps';
import { waitForSavedResult } from '../../../../../test-support/savedReports';
import * as stepPageModule from '../../common/StepPage';

async function startMicrophoneTest(scenario: Scenario = {}) {
  const app = await renderApp({ plan: 'lifetime', ...scenario });
  await startHardwareTest(app.user, 'Microphone');
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('stores the peak and the level trace with the user’s answer', async () => {
  const app = await startMicrophoneTest({ microphoneLevelDb: -11 });

  await pressButton(app.user, 'Pass');

  const result = await waitForSavedResult(app);
  expect(result).toMatchObject({ status: 'passed', reason: 'user', metrics: { peakDb: -11 } });
  expect(result?.evidence?.levelSamplesDb).toHaveLength(50);
});

it('fails without a question when the peak stays below −50 dBFS', async () => {
  const app = await startMicrophoneTest({ microphoneLevelDb: -50.1 });

  await pressButton(app.user, 'Finish and see report');

  expect(await waitForSavedResult(app)).toMatchObject({ status: 'failed', reason: 'auto' });
});

it('asks the user when the peak is exactly −50 dBFS', async () => {
  await startMicrophoneTest({ microphoneLevelDb: -50 });

  expect(await waitForText('Did it work?')).toBeOnTheScreen();
});

it('cannot start while a headset is connected', async () => {
  const { user } = await renderApp({ plan: 'lifetime', isHeadsetConnected: true });

  await openHardwareTest(user, 'Microphone');

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('plays the recording again from the question', async () => {
  const { user, phone } = await startMicrophoneTest();

  await pressButton(user, 'Play again');

  expect(phone.get().heldResources).toContain('player');
});

it('deletes the recording when the test ends', async () => {
  const { user, phone } = await startMicrophoneTest();
  await waitForText('Did it work?');
  expect(phone.get().recordingFileCount).toBe(1);

  await pressButton(user, 'Pass');

  expect(phone.get().recordingFileCount).toBe(0);
});

it('announces nothing while it records', async () => {
  const { phone } = await startMicrophoneTest({ isScreenReaderEnabled: true });
  await waitForText('4 s left');
  const { announcements } = phone.get();

  await waitForText('Now listen');

  expect(phone.get().announcements).toEqual(announcements);
});

it('does not re-render the step for a meter sample', async () => {
  const renderStep = jest.spyOn(stepPageModule, 'StepPage');
  await startMicrophoneTest();
  await waitForText('4 s left');
  renderStep.mockClear();

  await advanceTime(2000);

  expect(screen.getByText('2 s left')).toBeOnTheScreen();
  expect(renderStep).not.toHaveBeenCalled();
});

it('warns at the question that the playback was too quiet to judge', async () => {
  await startMicrophoneTest({ volume: 0 });

  await waitForText('Did it work?');

  expect(screen.getByText('Volume is at 0%')).toBeOnTheScreen();
});

it('starts with an empty meter when it records again after a pause', async () => {
  const { user, updatePhone } = await startMicrophoneTest({ isScreenReaderEnabled: true });
  await waitForText('Did it work?');
  await updatePhone({ lifecycleState: 'background' });
  await updatePhone({ lifecycleState: 'active' });

  await pressButton(user, 'Resume');
  await waitForText('Say something');

  expect(screen.getByText('5 s left')).toBeOnTheScreen();
});
