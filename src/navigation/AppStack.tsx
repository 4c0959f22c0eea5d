import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { TEST_DEFINITIONS } from '../domain/testDefinitions';
import { ChecklistItemScreen } from '../screens/ChecklistItemScreen';
import { ChecklistScreen } from '../screens/ChecklistScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { ConnectivityScreen } from '../screens/ConnectivityScreen';
import { InformationScreen } from '../screens/InformationScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { ReportDetailScreen } from '../screens/ReportDetailScreen';
import { SensorsScreen } from '../screens/SensorsScreen';
import { TestHistoryScreen } from '../screens/TestHistoryScreen';
import { TestRunnerScreen } from '../screens/TestRunnerScreen';
import { AppTabs } from './AppTabs';
import type { StackRoutes } from './types';
import { useHeaderOptions } from './useHeaderOptions';

// These screens look modal but are pushed, so that iOS never has to present a sheet over a modal.
// From iOS 26 a swipe anywhere goes back, which would end the run from the touch grid.
const FOCUSED_SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'slide_from_bottom',
  animationDuration: 300,
  gestureEnabled: false,
  fullScreenGestureEnabled: false,
} as const;

const Stack = createNativeStackNavigator<StackRoutes>();

export function AppStack() {
  const headerOptions = useHeaderOptions();
  return (
    <Stack.Navigator screenOptions={{ ...headerOptions, headerBackButtonDisplayMode: 'minimal' }}>
      <Stack.Screen
        name="Tabs"
        component={AppTabs}
        options={{ headerShown: false, title: 'Home' }}
      />
      <Stack.Screen name="Sensors" component={SensorsScreen} />
      <Stack.Screen name="Connectivity" component={ConnectivityScreen} />
      <Stack.Screen
        name="ReportDetail"
        component={ReportDetailScreen}
        options={{ title: 'Report' }}
      />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen
        name="TestHistory"
        component={TestHistoryScreen}
        options={({ route }) => ({
          title: `${TEST_DEFINITIONS[route.params.testId].title} history`,
        })}
      />
      <Stack.Screen
        name="Checklist"
        component={ChecklistScreen}
        options={{ title: 'Used-phone checklist' }}
      />
      <Stack.Screen
        name="ChecklistItem"
        component={ChecklistItemScreen}
        options={({ route }) => ({
          title: 'Checklist',
          // A back swipe would take the fingers from the multi-touch pad.
          fullScreenGestureEnabled: false,
          gestureEnabled: route.params.itemId !== 'multiTouch',
        })}
      />
      <Stack.Screen name="Information" component={InformationScreen} />
      <Stack.Group screenOptions={FOCUSED_SCREEN_OPTIONS}>
        <Stack.Screen name="TestRunner" component={TestRunnerScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
