import { act, screen } from '@testing-library/react-native';

import type { FakeStoreState } from '../dev/fakeBilling';
import type { Scenario } from '../dev/prepareScenario';
import { openTab, pressButton } from './interactions';
import { advanceTime, renderApp } from './renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

export const PAYWALL_TITLE = 'Check everything with Pro';
export const STORE_UNAVAILABLE_MESSAGE = 'Store unavailable, try again when online';
export const OFFLINE_STORE = { behavior: 'unavailable' } as const;

export async function renderSettings(scenario?: Scenario) {
  const app = await renderApp(scenario);
  await openTab(app.user, 'Settings');
  return app;
}

/** Opens the Paywall as a free user does by asking for a full check. */
export async function renderPaywall(scenario?: Scenario) {
  const app = await renderApp(scenario);
  await pressButton(app.user, /Run full check/);
  expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
  return app;
}

export async function updateStore({ services }: App, changes: Partial<FakeStoreState>) {
  act(() => services.billing.state.update(changes));
  await advanceTime(0);
}

/** Moves the device clock by `durationMs`, which may be negative, while the app is in the background. */
export async function shiftClockInBackground({ phone, updatePhone }: App, durationMs: number) {
  await updatePhone({ lifecycleState: 'background' });
  await updatePhone({ clockOffsetMs: phone.get().clockOffsetMs + durationMs });
  await updatePhone({ lifecycleState: 'active' });
}

/** A quota file for the day on which `renderApp` starts. */
export function createQuotaFiles(runsUsed: number): Record<string, string> {
  return { 'quota.json': JSON.stringify({ schemaVersion: 1, dayKey: '2027-01-10', runsUsed }) };
}
