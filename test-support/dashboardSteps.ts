import type { Scenario } from '../dev/prepareScenario';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

/** Launches the app and opens a screen from its row on the Dashboard. */
export async function renderLiveScreen(name: 'Connectivity' | 'Sensors', scenario: Scenario = {}) {
  const app = await renderApp(scenario);
  await pressButton(app.user, new RegExp(`^${name}`));
  return app;
}
