import { screen } from '@testing-library/react-native';

import { renderLiveScreen } from '../../../test-support/dashboardSteps';
import { advanceTime } from '../../../test-support/renderApp';

it('shows Wi-Fi as disconnected within 3 s, although the system sends no event', async () => {
  const { services, updatePhone } = await renderLiveScreen('Connectivity');
  expect(screen.getByLabelText('Wi-Fi: Connected')).toBeOnTheScreen();
  const handleSystemEvent = jest.fn();
  services.connectivity.subscribe(handleSystemEvent);

  await updatePhone({ wifiConnected: false });
  await advanceTime(3000);

  expect(screen.getByLabelText('Wi-Fi: Disconnected')).toBeOnTheScreen();
  expect(handleSystemEvent).not.toHaveBeenCalled();
});
