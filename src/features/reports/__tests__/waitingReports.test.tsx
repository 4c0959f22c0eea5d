import { screen } from '@testing-library/react-native';

import { buildWaitingRunFiles } from '../../../../dev/samplePendingFiles';
import { buildParentAndRerun, buildReport } from '../../../../dev/sampleReports';
import { pressButton, waitUntil } from '../../../../test-support/interactions';
import { renderApp } from '../../../../test-support/renderApp';
import type { Report } from '../../../domain/report';

/** Opens the newest of `waitingReports`, which five older, passed reports keep from being saved. */
async function renderWaitingReport(...waitingReports: Report[]) {
  const app = await renderApp({
    reports: Array.from({ length: 5 }, (_, index) => buildReport({ ageDays: 20 - index })),
    files: Object.fromEntries(
      waitingReports.flatMap((report) => Object.entries(buildWaitingRunFiles(report))),
    ),
  });
  await pressButton(app.user, 'Open report');
  return app;
}

it('includes the result of a waiting report in the history that it opens', async () => {
  const { user } = await renderWaitingReport(buildReport({ results: { vibration: 'failed' } }));

  await pressButton(user, 'Vibration');

  expect(screen.getByText('Failed last time')).toBeOnTheScreen();
});

describe('a re-run whose parent waits at the limit', () => {
  function renderRerun() {
    const { parent, rerun } = buildParentAndRerun();
    return renderWaitingReport(parent, rerun);
  }

  it('links to its parent', async () => {
    await renderRerun();

    expect(screen.getByText('Re-run of')).toBeOnTheScreen();
  });

  it('is compared with its parent', async () => {
    const { user } = await renderRerun();

    await pressButton(user, 'Compare');

    expect(screen.getByLabelText(/^Camera: Still failing/)).toBeOnTheScreen();
  });

  it('says in its export what changed', async () => {
    const { user, services } = await renderRerun();

    await pressButton(user, 'Share text');
    await waitUntil(() => services.exporter.sharedContents.length > 0);

    expect(services.exporter.sharedContents[0]?.body).toContain('Screen: Now passing');
  });
});
