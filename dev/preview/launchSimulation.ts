import * as v from 'valibot';

import type { FakeStoreState } from '../fakeBilling';
import { prepareScenario, type Scenario, type Simulation } from '../prepareScenario';
import { SCENARIOS, type ScenarioName } from '../scenarios';

declare global {
  interface Window {
    /** Read by the control panel and by Playwright. */
    simulation?: Simulation;
    /** Set by Playwright before the page loads, and merged into the named scenario. */
    scenarioOverrides?: Scenario;
  }
}

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

const querySchema = v.object({
  scenario: v.optional(v.picklist(SCENARIO_NAMES), 'fresh-install'),
  // Expo's server answers a `platform` parameter with the native manifest.
  os: v.optional(v.picklist(['ios', 'android']), 'ios'),
});

export function readQuery() {
  return v.parse(querySchema, Object.fromEntries(new URLSearchParams(window.location.search)));
}

type PersistedState = { files: Record<string, string>; store: FakeStoreState };

/** Files and purchases survive a reload of the tab, so a reload acts as killing the app. */
export async function launchSimulation(): Promise<Simulation> {
  const { scenario, os: platform } = readQuery();
  const storageKey = `${platform}:${scenario}`;
  const persistedJson = sessionStorage.getItem(storageKey);
  const simulation = await prepareScenario(
    platform,
    persistedJson === null
      ? { ...SCENARIOS[scenario](platform), ...window.scenarioOverrides }
      : (JSON.parse(persistedJson) as PersistedState),
  );

  window.addEventListener('pagehide', () => {
    const { files, billing } = simulation.services;
    const state: PersistedState = {
      files: Object.fromEntries(files.textByPath),
      store: billing.state.get(),
    };
    sessionStorage.setItem(storageKey, JSON.stringify(state));
  });
  window.simulation = simulation;
  return simulation;
}
