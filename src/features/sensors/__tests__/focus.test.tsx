import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { prepareScenario } from '../../../../dev/prepareScenario';
import { advanceTime } from '../../../../test-support/renderApp';
import { SensorsScreen } from '../../../screens/SensorsScreen';
import { ServicesContext } from '../../../services/ServicesContext';

type Routes = { Sensors: undefined; Other: undefined };

const Stack = createNativeStackNavigator<Routes>();

it('releases every sensor when the screen loses focus but stays mounted', async () => {
  const { phone, services } = await prepareScenario('android', {});
  const navigation = createNavigationContainerRef<Routes>();
  render(
    <ServicesContext value={services}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Sensors" component={SensorsScreen} />
          <Stack.Screen name="Other">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
  await advanceTime(100);
  expect(phone.get().heldResources).toHaveLength(3);

  act(() => navigation.navigate('Other'));

  expect(phone.get().heldResources).toEqual([]);
});
