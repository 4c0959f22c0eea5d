import { useNavigation } from '@react-navigation/native';

import { FULL_CHECK_REQUEST } from '../domain/run';
import { ConnectivityLink } from '../features/connectivity/ConnectivityLink';
import { DeviceCard } from '../features/dashboard/DeviceCard';
import { FullCheckButton } from '../features/dashboard/FullCheckButton';
import { HardwareCard } from '../features/dashboard/HardwareCard';
import { LastReportCard } from '../features/dashboard/LastReportCard';
import { useDeviceSnapshot } from '../features/dashboard/useDeviceSnapshot';
import { useStartRun } from '../features/testRunner/useStartRun';
import type { StackNavigation } from '../navigation/types';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { Page } from '../ui/Page';
import { RowGroup } from '../ui/RowGroup';

const REFRESH_INTERVAL_MS = 5000;

export function DashboardScreen() {
  const navigation = useNavigation<StackNavigation>();
  const startRun = useStartRun();
  const snapshot = useDeviceSnapshot(REFRESH_INTERVAL_MS);
  return (
    <Page isAboveTabBar>
      <DeviceCard snapshot={snapshot} />
      <FullCheckButton onPress={() => startRun(FULL_CHECK_REQUEST)} />
      <LastReportCard
        onOpenReport={(reportId) => navigation.navigate('ReportDetail', { reportId })}
      />
      <HardwareCard snapshot={snapshot} />
      <RowGroup>
        <ConnectivityLink
          refreshIntervalMs={REFRESH_INTERVAL_MS}
          onPress={() => navigation.navigate('Connectivity')}
        />
        <ItemRow
          title="Sensors"
          subtitle="Live motion and proximity"
          leading={<IconTile icon="pulse-outline" />}
          onPress={() => navigation.navigate('Sensors')}
        />
      </RowGroup>
    </Page>
  );
}
