import type { PhonePlatform } from '../src/domain/deviceSnapshot';
import type { Scenario } from './prepareScenario';
import { buildSampleHistory } from './sampleReports';

export const SCENARIOS = {
  'fresh-install': () => ({}),
  pro: () => ({ plan: 'lifetime' }),
  'pro-with-reports': (platform) => ({ plan: 'yearly', reports: buildSampleHistory(platform) }),
  'free-at-report-limit': (platform) => ({ reports: buildSampleHistory(platform) }),
} satisfies Record<string, (platform: PhonePlatform) => Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
