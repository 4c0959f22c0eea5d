import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test-support/interactions';
import {
  OFFLINE_STORE,
  PAYWALL_TITLE,
  renderPaywall,
  STORE_UNAVAILABLE_MESSAGE,
  updateStore,
} from '../../../test-support/proSteps';

it('shows "Store unavailable" when Buy is tapped after going offline', async () => {
  const app = await renderPaywall();
  await updateStore(app, OFFLINE_STORE);
  expect(screen.queryByText(STORE_UNAVAILABLE_MESSAGE)).not.toBeOnTheScreen();

  await pressButton(app.user, 'Buy');

  expect(screen.getByText(STORE_UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
});

it('keeps Buy and Close working when the Paywall opens offline', async () => {
  const { user } = await renderPaywall({ store: OFFLINE_STORE });

  await pressButton(user, 'Buy');
  expect(screen.getByText(STORE_UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  await pressButton(user, 'Close');

  expect(screen.queryByText(PAYWALL_TITLE)).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Run full check/ })).toBeOnTheScreen();
});
