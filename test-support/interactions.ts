import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { advanceTime, PLATFORM, type User } from './renderApp';

// Longer than the runner's double-tap guard.
export const REACTION_TIME_MS = 400;
const MAX_WAIT_MS = 30_000;

/** Advances time until `isMet` returns true. */
export async function waitUntil(isMet: () => boolean) {
  for (let elapsedMs = 0; elapsedMs < MAX_WAIT_MS && !isMet(); elapsedMs += 100) {
    await advanceTime(100);
  }
}

export async function waitForText(text: string | RegExp) {
  await waitUntil(() => screen.queryAllByText(text).length > 0);
  return screen.getByText(text);
}

/** Waits for the button to be enabled, then presses it as a user would after reading the screen. */
export async function pressButton(user: User, name: string | RegExp) {
  await waitUntil(() => screen.queryAllByRole('button', { name, disabled: false }).length > 0);
  await advanceTime(REACTION_TIME_MS);
  await user.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

export async function openTab(user: User, name: 'Dashboard' | 'Tests' | 'Reports' | 'Settings') {
  const role = PLATFORM === 'ios' ? 'button' : 'tab';
  await user.press(screen.getByRole(role, { name: new RegExp(`^${name}(, tab.*)?$`) }));
  await advanceTime(REACTION_TIME_MS);
}

/** Has an effect only on the Android preset. */
export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(REACTION_TIME_MS);
}
