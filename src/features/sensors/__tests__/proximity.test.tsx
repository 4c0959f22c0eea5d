import { screen } from '@testing-library/react-native';

import { renderLiveScreen } from '../../../../test-support/dashboardSteps';
import { pressButton } from '../../../../test-support/interactions';
import { advanceTime, renderApp } from '../../../../test-support/renderApp';

const getChart = () => screen.getByRole('img', { name: /^Proximity/ });

it('is monitored on iOS only between Start and Stop', async () => {
  const { user, phone } = await renderLiveScreen('Sensors', { platform: 'ios' });
  expect(screen.getByText('The screen goes dark while covered')).toBeOnTheScreen();
  expect(phone.get().heldResources).not.toContain('proximity');

  await pressButton(user, 'Start proximity');
  expect(getChart()).toHaveTextContent('Far');
  await pressButton(user, 'Stop proximity');
  expect(phone.get().heldResources).not.toContain('proximity');
});

it('shows Near on Android without a tap', async () => {
  const { updatePhone } = await renderLiveScreen('Sensors', { platform: 'android' });

  await updatePhone({ isCovered: true });

  expect(getChart()).toHaveTextContent('Near');
});

it('mentions a near reading until it is 5 s old', async () => {
  const { updatePhone } = await renderLiveScreen('Sensors', { platform: 'android' });
  await updatePhone({ isCovered: true });

  await updatePhone({ isCovered: false });
  expect(getChart()).toHaveAccessibleName('Proximity: far, covered in the last 5 seconds');
  await advanceTime(5200);
  expect(getChart()).toHaveAccessibleName('Proximity: far');
});

it('offers no Stop button when the sensor is missing', async () => {
  const { user } = await renderLiveScreen('Sensors', {
    platform: 'ios',
    hasProximitySensor: false,
  });

  await pressButton(user, 'Start proximity');

  expect(screen.getByText('Not found')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Stop proximity' })).not.toBeOnTheScreen();
});

it('does not call an Android sensor that sends nothing faulty', async () => {
  const { user, services } = await renderApp({ platform: 'android' });
  jest.spyOn(services.proximity, 'startMonitoring').mockResolvedValue();
  await pressButton(user, /^Sensors/);

  await advanceTime(3000);

  expect(screen.getByText('Some phones only use this sensor during calls.')).toBeOnTheScreen();
});
