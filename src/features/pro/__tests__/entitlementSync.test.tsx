import { screen } from '@testing-library/react-native';

import { createStoreEntitlement } from '../../../../dev/fakeBilling';
import { openTab, pressButton, waitForText } from '../../../../test-support/interactions';
import {
  OFFLINE_STORE,
  renderSettings,
  shiftClockInBackground,
  updateStore,
} from '../../../../test-support/proSteps';
import { advanceTime } from '../../../../test-support/renderApp';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../utils/dates';

const PRO_TITLE = 'Onceover Pro';
const FREE_TITLE = 'Free version';
const FREE_ENTITLEMENT = createStoreEntitlement(null, 0);

describe('answers from the store', () => {
  it('finds a purchase at launch', async () => {
    await renderSettings({ store: { entitlement: createStoreEntitlement('lifetime', 0) } });

    expect(screen.getByText(PRO_TITLE)).toBeOnTheScreen();
  });

  it('applies a refund that the store reports while the app is open', async () => {
    const app = await renderSettings({ plan: 'lifetime' });

    await updateStore(app, { entitlement: FREE_ENTITLEMENT });

    expect(screen.getByText(FREE_TITLE)).toBeOnTheScreen();
  });

  it('restarts the 7 days with each check on foreground', async () => {
    const app = await renderSettings({ plan: 'yearly' });
    await shiftClockInBackground(app, 6 * MS_PER_DAY);

    await updateStore(app, OFFLINE_STORE);
    await shiftClockInBackground(app, 6 * MS_PER_DAY);

    expect(screen.getByText(PRO_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ['fails', OFFLINE_STORE],
    ['times out', { latencyMs: 15_000 }],
  ])('keeps a cached subscription when the check %s', async (_description, store) => {
    await renderSettings({ plan: 'monthly', store: { ...store, entitlement: FREE_ENTITLEMENT } });

    await advanceTime(20_000);

    expect(screen.getByText(PRO_TITLE)).toBeOnTheScreen();
  });

  it('keeps a cached subscription when the answer is invalid', async () => {
    const app = await renderSettings({ plan: 'monthly' });

    await updateStore(app, { entitlement: { isPro: true, plan: 'weekly', expiresAt: 'soon' } });

    expect(screen.getByText(/^Monthly/)).toBeOnTheScreen();
  });

  it('does not let a slow launch check overwrite a newer purchase', async () => {
    const app = await renderSettings({ store: { latencyMs: 9000 } });
    await updateStore(app, { latencyMs: 0 });
    await pressButton(app.user, 'Upgrade to Pro');
    await pressButton(app.user, 'Buy');
    await waitForText(PRO_TITLE);

    await advanceTime(9000);

    expect(screen.getByText(PRO_TITLE)).toBeOnTheScreen();
  });

  it('keeps an expiry in a non-canonical format across an offline restart', async () => {
    const app = await renderSettings();
    const expiresAt = '2027-02-10T12:00+01:00';
    await updateStore(app, { entitlement: { isPro: true, plan: 'monthly', expiresAt } });

    await updateStore(app, OFFLINE_STORE);
    await app.restartApp();
    await openTab(app.user, 'Settings');

    expect(screen.getByText('Monthly · paid until 10 Feb 2027')).toBeOnTheScreen();
  });

  it('treats a corrupt cache as free', async () => {
    await renderSettings({ store: OFFLINE_STORE, files: { 'entitlement.json': '{"isPro":tr' } });

    expect(screen.getByText(FREE_TITLE)).toBeOnTheScreen();
  });
});

describe('while the app stays open', () => {
  it('pauses Pro just past 7 days offline, and says why', async () => {
    const { updatePhone } = await renderSettings({ plan: 'yearly', store: OFFLINE_STORE });
    await updatePhone({ clockOffsetMs: 7 * MS_PER_DAY - MS_PER_MINUTE });

    await advanceTime(MS_PER_MINUTE);
    expect(screen.getByText(PRO_TITLE)).toBeOnTheScreen();
    await advanceTime(MS_PER_MINUTE);

    expect(screen.getByText('Pro is paused')).toBeOnTheScreen();
    expect(screen.getByText(/could not be checked for over 7 days/)).toBeOnTheScreen();
  });

  it('resumes a paused subscription once the store is reachable', async () => {
    const app = await renderSettings({ plan: 'yearly', store: OFFLINE_STORE });
    await shiftClockInBackground(app, 8 * MS_PER_DAY);

    await updateStore(app, { behavior: 'normal' });
    await advanceTime(MS_PER_MINUTE);

    expect(screen.getByText(PRO_TITLE)).toBeOnTheScreen();
  });

  it('returns to free when the subscription expires', async () => {
    const { updatePhone } = await renderSettings({ plan: 'weekly' });
    await updatePhone({ clockOffsetMs: 7 * MS_PER_DAY - MS_PER_MINUTE });

    await advanceTime(MS_PER_MINUTE);

    expect(screen.getByRole('button', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  });

  it('stays Pro while the store confirms a renewal that it did not report', async () => {
    const app = await renderSettings({ plan: 'weekly', store: OFFLINE_STORE });
    const entitlement = createStoreEntitlement('weekly', Date.now() + 7 * MS_PER_DAY);
    await updateStore(app, { entitlement });
    await updateStore(app, { behavior: 'normal', latencyMs: 5000 });
    await app.updatePhone({ clockOffsetMs: 7 * MS_PER_DAY - MS_PER_MINUTE });

    await advanceTime(MS_PER_MINUTE + 2000);
    expect(screen.getByText(PRO_TITLE)).toBeOnTheScreen();
    await advanceTime(5000);

    expect(screen.getByText('Weekly · paid until 24 Jan 2027')).toBeOnTheScreen();
  });
});

describe('when the clock is set back offline', () => {
  it('keeps Pro for a subscriber within the 7 days', async () => {
    const app = await renderSettings({ plan: 'monthly', store: OFFLINE_STORE });

    await shiftClockInBackground(app, -400 * MS_PER_DAY);

    expect(screen.getByText(PRO_TITLE)).toBeOnTheScreen();
  });

  it('counts the days before and after the rollback, across a restart', async () => {
    const app = await renderSettings({ plan: 'monthly', store: OFFLINE_STORE });
    await shiftClockInBackground(app, 5 * MS_PER_DAY);
    await shiftClockInBackground(app, -400 * MS_PER_DAY);

    await app.restartApp();
    await shiftClockInBackground(app, 3 * MS_PER_DAY);
    await openTab(app.user, 'Settings');

    expect(screen.getByText('Pro is paused')).toBeOnTheScreen();
  });
});
