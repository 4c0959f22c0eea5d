import type { Scenario } from '../dev/prepareScenario';
import { buildReport } from '../dev/sampleReports';
import type { Checklist } from '../src/domain/checklist';
import { pressButton } from './interactions';
import { PLATFORM } from './renderApp';
import { renderReportDetail } from './reportDetailSteps';
import { readSavedReports } from './savedReports';

type ChecklistScenario = Scenario & { checklist?: Checklist };

/** Opens the checklist of a passed full check. */
export async function renderChecklist({ checklist, ...scenario }: ChecklistScenario = {}) {
  const app = await renderReportDetail(buildReport({ platform: PLATFORM, checklist }), scenario);
  await pressButton(app.user, 'Used-phone checklist');
  return { ...app, readChecklist: async () => (await readSavedReports(app))[0]?.checklist };
}

export async function renderChecklistItem(title: string, scenario: ChecklistScenario = {}) {
  const app = await renderChecklist(scenario);
  await pressButton(app.user, title);
  return app;
}
