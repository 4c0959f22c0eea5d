import { screen } from '@testing-library/react-native';

import { prepareScenario } from '../../../../dev/prepareScenario';
import { buildReport } from '../../../../dev/sampleReports';
import { pressButton } from '../../../../test-support/interactions';
import { launchApp, PLATFORM, renderApp } from '../../../../test-support/renderApp';

const getFullCheckButton = () => screen.getByRole('button', { name: 'Run full check' });

it('marks the full check as Pro for a free user', async () => {
  await renderApp();

  expect(getFullCheckButton()).toHaveTextContent(/Pro/);
});

it('does not mark the full check for a Pro user', async () => {
  await renderApp({ plan: 'lifetime' });

  expect(getFullCheckButton()).not.toHaveTextContent(/Pro/);
});

it('has no last full report when only single tests are saved', async () => {
  await renderApp({ reports: [buildReport({ plannedTestIds: ['vibration'] })] });

  expect(screen.getByText('None yet')).toBeOnTheScreen();
});

it('shows the result, counts and date of the newest full report', async () => {
  await renderApp({
    reports: [
      buildReport({ ageDays: 9 }),
      buildReport({ ageDays: 2, results: { screen: 'failed', flashlight: 'skipped' } }),
      buildReport({ plannedTestIds: ['vibration'] }),
    ],
  });

  expect(screen.getByRole('button', { name: /Last full report/ })).toHaveTextContent(
    /Issues found.*6 passed, 1 failed, 1 skipped.*8 Jan/,
  );
});

it('opens the last full report', async () => {
  const { user } = await renderApp({ reports: [buildReport({ title: 'Before selling' })] });

  await pressButton(user, /Last full report/);

  expect(screen.getByText('Before selling')).toBeOnTheScreen();
});

it('shows the phone’s values while reports are still loading', async () => {
  const { services } = await prepareScenario(PLATFORM, { reports: [buildReport()] });
  jest.spyOn(services.files, 'listFileNames').mockReturnValue(new Promise(() => undefined));

  await launchApp(services);

  expect(screen.getByText('Charging')).toBeOnTheScreen();
  expect(screen.queryByText(/None yet|passed/)).not.toBeOnTheScreen();
});

it('does not claim that there is no report when reports cannot be loaded', async () => {
  const { services } = await prepareScenario(PLATFORM, { reports: [buildReport()] });
  jest.spyOn(services.files, 'listFileNames').mockRejectedValue(new Error('listing rejected'));

  await launchApp(services);

  expect(screen.getByText('Open Reports to try again.')).toBeOnTheScreen();
  expect(screen.queryByText('None yet')).not.toBeOnTheScreen();
});

it('shows a checklist problem beside an OK result', async () => {
  const checklist = { answers: { imei: { source: 'tester', status: 'problem' } } } as const;

  await renderApp({ reports: [buildReport({ checklist })] });

  expect(screen.getByText(/checklist problem/i)).toBeOnTheScreen();
});
