import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { StartupGate } from './src/features/startup/StartupGate';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { Services } from './src/services/services';
import { ServicesContext } from './src/services/ServicesContext';
import { createStyleHook } from './src/theme/usePalette';

void preventAutoHideAsync();

type Props = { services: Services };

export function App({ services }: Props) {
  const styles = useStyles();
  // A new key discards all state and starts again from the stored files, as a relaunch does.
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <StartupGate key={launchCount} onRestart={() => setLaunchCount(launchCount + 1)}>
            <AppNavigation />
          </StartupGate>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({ root: { flex: 1, backgroundColor: palette.background } }),
);
