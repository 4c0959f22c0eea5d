import { pressButton, waitForText } from '../../../../../test-support/interactions';
import { renderApp } from '../../../../../test-support/renderApp';
import { startHardwareTest } from '../../../../../test-support/runnerSteps';

it('vibrates once more on Play again', async () => {
  const { user, phone } = await renderApp();
  await startHardwareTest(user, 'Vibration');

  await pressButton(user, 'Play again');
  await waitForText('Did it work?');

  expect(phone.get().vibrationCount).toBe(2);
});

it('does not vibrate until recording mode has been left', async () => {
  const { user, phone, services } = await renderApp();
  jest.spyOn(services.audio, 'leaveRecordingMode').mockReturnValue(new Promise(() => undefined));

  await startHardwareTest(user, 'Vibration');
  await waitForText('Vibrating…');

  expect(phone.get().vibrationCount).toBe(0);
});
