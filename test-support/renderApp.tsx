import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '../App';
import type { PhoneState } from '../dev/fakes/fakePhone';
import { prepareScenario, type Scenario } from '../dev/prepareScenario';
import type { Services } from '../src/services/services';

export const PLATFORM = Platform.OS === 'android' ? 'android' : 'ios';

// Importing this module puts every test of the file on fake timers, at this local time.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 9, 32) });
});

export type User = ReturnType<typeof userEvent.setup>;

const TIME_STEP_MS = 100;
const MAX_TIME_STEP_COUNT = 300;

/** Advances in steps, because React renders and starts new timers only when an `act` ends. */
export async function advanceTime(durationMs: number) {
  const stepCount = Math.min(Math.ceil(durationMs / TIME_STEP_MS) || 1, MAX_TIME_STEP_COUNT);
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

export async function launchApp(services: Services): Promise<User> {
  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime(0);
  return userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
}

/** Launches the whole app on a fake phone of the current Jest preset's platform. */
export async function renderApp(scenario: Scenario = {}) {
  const { phone, services } = await prepareScenario(PLATFORM, scenario);
  const user = await launchApp(services);
  return {
    user,
    phone,
    services,
    updatePhone: async (changes: Partial<PhoneState>) => {
      act(() => phone.update(changes));
      await advanceTime(0);
    },
    /** Kills the app and launches it again on the same files. */
    restartApp: async () => {
      screen.unmount();
      await launchApp(services);
    },
  };
}
