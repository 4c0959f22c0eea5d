import { act, fireEvent, screen } from '@testing-library/react-native';

import { createStoreEntitlement } from '../../../../dev/fakeBilling';
import { openTab, pressButton, waitForText } from '../../../../test-support/interactions';
import {
  OFFLINE_STORE,
  PAYWALL_TITLE,
  renderPaywall,
  renderSettings,
  STORE_UNAVAILABLE_MESSAGE,
  updateStore,
} from '../../../../test-support/proSteps';
import { advanceTime } from '../../../../test-support/renderApp';

const FIRST_TEST_POSITION = '1 of 8';

it('confirms a purchase, then starts the requested run', async () => {
  const { user } = await renderPaywall();

  await pressButton(user, 'Buy');

  expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
  expect(await waitForText(FIRST_TEST_POSITION)).toBeOnTheScreen();
  expect(screen.queryByText('Pro is unlocked', { includeHiddenElements: true })).toBeNull();
});

it('returns to Settings with the selected plan when no run was requested', async () => {
  const { user } = await renderSettings();
  await pressButton(user, 'Upgrade to Pro');

  await user.press(screen.getByRole('radio', { name: /^Weekly/ }));
  await pressButton(user, 'Buy');

  expect(await waitForText('Weekly · paid until 17 Jan 2027')).toBeOnTheScreen();
});

it('starts the requested run after a restore', async () => {
  const { user, services } = await renderPaywall();
  const entitlement = createStoreEntitlement('lifetime', Date.now());
  jest.spyOn(services.billing, 'restore').mockResolvedValue(entitlement);

  await pressButton(user, 'Restore purchases');

  expect(await waitForText(FIRST_TEST_POSITION)).toBeOnTheScreen();
});

it('says and announces that there is nothing to restore', async () => {
  const { user, phone } = await renderPaywall();

  await pressButton(user, 'Restore purchases');

  expect(screen.getByText('No purchases found')).toBeOnTheScreen();
  expect(phone.get().announcements).toContain('No purchases found');
});

it.each(['cancelling', 'refusing'] as const)('changes nothing after %s', async (behavior) => {
  const { user } = await renderPaywall({ store: { behavior } });

  await pressButton(user, 'Buy');

  expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
  expect(screen.queryByText(STORE_UNAVAILABLE_MESSAGE)).not.toBeOnTheScreen();
});

it.each([
  ['returns unavailable', () => Promise.resolve({ status: 'unavailable' } as const)],
  [
    'throws synchronously',
    () => {
      throw new Error('The store is not connected');
    },
  ],
])('shows the store as unavailable when purchase %s', async (_description, purchase) => {
  const { user, services } = await renderPaywall();
  jest.spyOn(services.billing, 'purchase').mockImplementation(purchase);

  await pressButton(user, 'Buy');

  expect(screen.getByText(STORE_UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
});

it('says so when a purchase comes back with an invalid entitlement', async () => {
  const { user, services } = await renderPaywall();
  const entitlement = { isPro: true, plan: 'yearly', expiresAt: null } as const;
  jest.spyOn(services.billing, 'purchase').mockResolvedValue({ status: 'purchased', entitlement });

  await pressButton(user, 'Buy');

  expect(screen.getByText('Your purchase could not be confirmed')).toBeOnTheScreen();
});

it('buys once on a double tap', async () => {
  const { services } = await renderPaywall();
  const purchase = jest.spyOn(services.billing, 'purchase');
  const buyButton = screen.getByRole('button', { name: 'Buy' });

  await act(async () => {
    fireEvent.press(buyButton);
    fireEvent.press(buyButton);
    await jest.advanceTimersByTimeAsync(0);
  });

  expect(purchase).toHaveBeenCalledTimes(1);
});

describe('with a store that answers after 15 s', () => {
  async function startSlowPurchase() {
    const app = await renderPaywall();
    await updateStore(app, { latencyMs: 15_000 });
    await pressButton(app.user, 'Buy');
    return app;
  }

  it('keeps Buy busy until the 10 s timeout', async () => {
    await startSlowPurchase();

    await advanceTime(9800);
    expect(screen.getByRole('button', { name: 'Buy', busy: true })).toBeDisabled();
    await advanceTime(200);

    expect(screen.getByText(STORE_UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
  });

  it('starts the requested run when the purchase succeeds after the timeout', async () => {
    await startSlowPurchase();

    await waitForText(STORE_UNAVAILABLE_MESSAGE);

    expect(await waitForText(FIRST_TEST_POSITION)).toBeOnTheScreen();
  });

  it('unlocks Pro without navigating when the Paywall was closed mid-purchase', async () => {
    const { user } = await startSlowPurchase();

    await pressButton(user, 'Close');
    await openTab(user, 'Settings');
    await advanceTime(20_000);

    expect(screen.getByText('Onceover Pro')).toBeOnTheScreen();
    expect(screen.queryByText(FIRST_TEST_POSITION)).not.toBeOnTheScreen();
  });

  it('does not navigate while the user reads the Terms', async () => {
    const { user } = await startSlowPurchase();

    await pressButton(user, 'Terms');
    await advanceTime(20_000);

    expect(screen.getByText('Paying and cancelling')).toBeOnTheScreen();
  });
});

it('unlocks Pro when the cache cannot be written', async () => {
  const { user } = await renderPaywall({ isDiskFull: true });

  await pressButton(user, 'Buy');

  expect(await waitForText(FIRST_TEST_POSITION)).toBeOnTheScreen();
});

it('repeats a failed cache write, so that the purchase survives an offline restart', async () => {
  const app = await renderPaywall({ isDiskFull: true });
  await pressButton(app.user, 'Buy');
  await updateStore(app, OFFLINE_STORE);

  await app.updatePhone({ isDiskFull: false, lifecycleState: 'background' });
  await app.updatePhone({ lifecycleState: 'active' });
  await app.restartApp();
  await pressButton(app.user, /Run full check/);

  expect(screen.queryByText(PAYWALL_TITLE)).not.toBeOnTheScreen();
});
