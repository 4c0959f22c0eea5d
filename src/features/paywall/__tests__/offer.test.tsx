import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../../test-support/interactions';
import {
  OFFLINE_STORE,
  renderPaywall,
  renderSettings,
  shiftClockInBackground,
  STORE_UNAVAILABLE_MESSAGE,
  updateStore,
} from '../../../../test-support/proSteps';
import { advanceTime } from '../../../../test-support/renderApp';
import { MS_PER_DAY } from '../../../utils/dates';
import { describeReason } from '../paywallWording';

it('says why it opened', async () => {
  await renderPaywall();

  expect(screen.getByText('The full check is part of Pro.')).toBeOnTheScreen();
});

it('names only the pro-only test of a re-run', () => {
  const text = describeReason({
    reason: 'pro_test',
    runRequest: { kind: 'rerun', plannedTestIds: ['screen', 'camera'], parentReportId: null },
  });

  expect(text).toBe('The Camera test is part of Pro.');
});

it('lists the four plans with the price strings of the store', async () => {
  await renderPaywall({ store: { currency: 'IDR' } });

  expect(screen.getAllByRole('radio')).toHaveLength(4);
  expect(screen.getByRole('radio', { name: /^Weekly, Rp\s35\.000,00/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Lifetime, Rp\s1\.499\.000,00/ })).toBeOnTheScreen();
});

it.each([
  ['Weekly', '$1.99 a week. Renews until you cancel.'],
  ['Monthly', '$3.99 a month. Renews until you cancel.'],
  ['Yearly', '$14.99 a year. Renews until you cancel.'],
  ['Lifetime', '$29.99 once. No subscription.'],
])('shows the billing terms of %s once it is selected', async (planName, terms) => {
  const { user } = await renderPaywall();

  await user.press(screen.getByRole('radio', { name: new RegExp(`^${planName}`) }));

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(new RegExp(planName));
  expect(screen.getByText(terms)).toBeOnTheScreen();
});

it('disables Buy until the prices have loaded', async () => {
  await renderPaywall({ store: { latencyMs: 3000 } });
  expect(screen.getByRole('button', { name: 'Buy', busy: true })).toBeDisabled();

  await advanceTime(3000);

  expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
});

it('shows no price and enables Buy when the prices time out', async () => {
  await renderPaywall({ store: { latencyMs: 60_000 } });

  await advanceTime(10_000);

  expect(screen.getByText(STORE_UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { name: /Price unavailable/ })).toHaveLength(4);
  expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
});

it('loads the prices when the user returns online', async () => {
  const app = await renderPaywall({ store: OFFLINE_STORE });
  await pressButton(app.user, 'Buy');

  await updateStore(app, { behavior: 'normal' });
  await shiftClockInBackground(app, 0);

  expect(screen.getByText('$14.99')).toBeOnTheScreen();
  expect(screen.queryByText(STORE_UNAVAILABLE_MESSAGE)).not.toBeOnTheScreen();
});

it('tells a subscriber that Pro is only paused', async () => {
  const app = await renderSettings({ plan: 'yearly', store: OFFLINE_STORE });
  await shiftClockInBackground(app, 8 * MS_PER_DAY);

  await openTab(app.user, 'Dashboard');
  await pressButton(app.user, /Run full check/);

  expect(screen.getByRole('button', { name: 'Buy' })).toBeOnTheScreen();
  expect(screen.getByText('Pro is paused')).toBeOnTheScreen();
});

it.each([
  ['Terms', 'Paying and cancelling'],
  ['Privacy', 'No data leaves this phone'],
])('links to %s', async (linkName, heading) => {
  const { user } = await renderPaywall();

  await pressButton(user, linkName);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});
