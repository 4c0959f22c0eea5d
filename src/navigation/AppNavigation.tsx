import { NavigationContainer } from '@react-navigation/native';

import { useExportCleanup } from '../features/export/useExportCleanup';
import { useAccessSync } from '../features/pro/useAccessSync';
import { DeletionToasts } from '../features/reports/DeletionToasts';
import { useReportMaintenance } from '../features/reports/useReportMaintenance';
import { AppStack } from './AppStack';
import { TAB_BAR_HEIGHT } from './AppTabs';
import { useNavigationTheme } from './useNavigationTheme';

/** The started app: its screens, and the effects that run on all of them. */
export function AppNavigation() {
  useAccessSync();
  useReportMaintenance();
  useExportCleanup();
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <AppStack />
      <DeletionToasts bottomOffset={TAB_BAR_HEIGHT} />
    </NavigationContainer>
  );
}
