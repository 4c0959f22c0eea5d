import { screen } from '@testing-library/react-native';

import { buildSampleHistory } from '../../../../dev/sampleReports';
import { openTab, pressButton, waitForText } from '../../../../test-support/interactions';
import {
  createQuotaFiles,
  OFFLINE_STORE,
  renderSettings,
  STORE_UNAVAILABLE_MESSAGE,
  updateStore,
} from '../../../../test-support/proSteps';
import { advanceTime, PLATFORM } from '../../../../test-support/renderApp';
import { getInformationPage } from '../informationPages';

const getFormatOption = (name: string) => screen.getByRole('radio', { name });

describe('Pro status', () => {
  it.each([
    [undefined, '3 of 3 runs left today'],
    ['yearly', 'Yearly · paid until 10 Jan 2028'],
    ['lifetime', 'Lifetime · never expires'],
  ] as const)('describes the plan %s as "%s"', async (plan, description) => {
    await renderSettings({ plan });

    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  it('opens the system page from Manage subscription', async () => {
    const { user, phone } = await renderSettings({ plan: 'monthly' });

    await pressButton(user, 'Manage subscription');

    expect(phone.get().openedSystemPages).toEqual(['subscriptions']);
  });

  it('says so when the system page cannot be opened', async () => {
    const { user, services } = await renderSettings({ plan: 'monthly' });
    jest.spyOn(services.system, 'openSubscriptionSettings').mockRejectedValue(new Error('No app'));

    await pressButton(user, 'Manage subscription');

    expect(screen.getByText('Could not open your subscriptions')).toBeOnTheScreen();
  });

  it('has no Manage subscription for lifetime', async () => {
    await renderSettings({ plan: 'lifetime' });

    expect(screen.queryByRole('button', { name: 'Manage subscription' })).not.toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  it('is busy until the store answers, then confirms', async () => {
    const app = await renderSettings({ plan: 'lifetime' });
    await updateStore(app, { latencyMs: 2000 });

    await pressButton(app.user, 'Restore purchases');
    expect(screen.getByRole('button', { name: 'Restoring…' })).toBeDisabled();
    await advanceTime(2000);

    expect(screen.getByText('Purchases restored')).toBeOnTheScreen();
  });

  it('shows the store as unavailable offline, and keeps Pro', async () => {
    const { user } = await renderSettings({ plan: 'yearly', store: OFFLINE_STORE });

    await pressButton(user, 'Restore purchases');

    expect(screen.getByText(STORE_UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Onceover Pro')).toBeOnTheScreen();
  });

  it('removes "No purchases found" after a purchase', async () => {
    const { user } = await renderSettings();
    await pressButton(user, 'Restore purchases');
    expect(screen.getByText('No purchases found')).toBeOnTheScreen();

    await pressButton(user, 'Upgrade to Pro');
    await pressButton(user, 'Buy');
    await waitForText('Onceover Pro');

    expect(screen.queryByText('No purchases found')).not.toBeOnTheScreen();
  });
});

describe('Report format', () => {
  it('falls back to PDF when the settings file is corrupt', async () => {
    await renderSettings({ files: { 'settings.json': '{"exportFormat":"doc"}' } });

    expect(getFormatOption('PDF')).toBeChecked();
  });

  it('survives a restart', async () => {
    const { user, restartApp } = await renderSettings();

    await user.press(getFormatOption('Text'));
    await restartApp();
    await openTab(user, 'Settings');

    expect(getFormatOption('Text')).toBeChecked();
  });

  it('keeps the choice after a failed write, and saves it on Try again', async () => {
    const { user, updatePhone, services } = await renderSettings({ isDiskFull: true });
    await user.press(getFormatOption('Text'));
    expect(await waitForText('Could not save')).toBeOnTheScreen();

    await updatePhone({ isDiskFull: false });
    await pressButton(user, 'Try again');

    expect(screen.queryByText('Could not save')).not.toBeOnTheScreen();
    expect(services.files.textByPath.get('settings.json')).toContain('"exportFormat":"text"');
  });
});

describe('Delete all reports', () => {
  async function openConfirmation() {
    const reports = buildSampleHistory(PLATFORM);
    const app = await renderSettings({ reports, files: createQuotaFiles(2) });
    await pressButton(app.user, 'Delete all reports');
    return app;
  }

  it('deletes nothing on Cancel', async () => {
    const { user } = await openConfirmation();

    await pressButton(user, 'Cancel');

    expect(screen.getByText('5 saved reports')).toBeOnTheScreen();
  });

  it('deletes every report permanently and keeps the quota', async () => {
    const { user, restartApp } = await openConfirmation();

    await pressButton(user, 'Delete all');
    await restartApp();
    await openTab(user, 'Settings');

    expect(screen.getByText('0 saved reports')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 runs left today')).toBeOnTheScreen();
  });

  it('says so when a file cannot be deleted', async () => {
    const { user, services } = await openConfirmation();
    jest.spyOn(services.files, 'deleteFile').mockRejectedValue(new Error('Permission denied'));

    await pressButton(user, 'Delete all');

    expect(screen.getByText('Could not delete everything')).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('shows the version', async () => {
    await renderSettings();

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });

  it('states that there are no repair claims and that no data is sent', async () => {
    const { user } = await renderSettings();

    await pressButton(user, 'About');

    expect(screen.getByRole('heading', { name: 'No repair claims' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No data leaves this phone' })).toBeOnTheScreen();
  });

  it.each(['about', 'terms', 'privacy'] as const)('names no other platform in %s', (topic) => {
    expect(JSON.stringify(getInformationPage(topic, 'ios'))).not.toMatch(/Android|Google/);
    expect(JSON.stringify(getInformationPage(topic, 'android'))).not.toMatch(/App Store|Apple/);
  });
});
