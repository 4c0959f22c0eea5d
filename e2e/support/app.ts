import type { Page } from '@playwright/test';

import type { FakeStoreState } from '../../dev/fakeBilling';
import type { PhoneState } from '../../dev/fakes/fakePhone';
import type { Scenario } from '../../dev/prepareScenario';
import type { ScenarioName } from '../../dev/scenarios';

type Point = { x: number; y: number };

export async function openApp(page: Page, scenario: ScenarioName, overrides: Scenario = {}) {
  await page.addInitScript((scenarioOverrides) => {
    window.scenarioOverrides = scenarioOverrides;
  }, overrides);
  await page.goto(`/?scenario=${scenario}&os=${overrides.platform ?? 'ios'}`);
  await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
}

export async function updatePhone(page: Page, changes: Partial<PhoneState>) {
  await page.evaluate((state) => window.simulation?.phone.update(state), changes);
}

export async function updateStore(page: Page, changes: Partial<FakeStoreState>) {
  await page.evaluate((state) => window.simulation?.services.billing.state.update(state), changes);
}

export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).tap();
}

export async function openTab(page: Page, name: 'Dashboard' | 'Tests' | 'Reports' | 'Settings') {
  await page.getByRole('tab', { name }).tap();
}

/** Drags one finger through `points`. */
export async function dragFinger(page: Page, points: Point[]) {
  const session = await page.context().newCDPSession(page);
  for (const [index, point] of points.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
