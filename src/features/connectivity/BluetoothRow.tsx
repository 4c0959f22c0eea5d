import { StyleSheet, View } from 'react-native';

import type { ConnectivityState } from '../../domain/connectivityState';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { IconTile } from '../../ui/IconTile';
import { ItemRow } from '../../ui/ItemRow';
import { TextButton } from '../../ui/TextButton';
import { SettingsHint } from './SettingsHint';
import { BLUETOOTH_PILLS } from './statusPills';
import { StatusRow } from './StatusRow';
import { useAccessRequest } from './useAccessRequest';

type Props = {
  bluetoothState: ConnectivityState['bluetoothState'];
  onRefresh: () => Promise<void>;
};

export function BluetoothRow({ bluetoothState, onRefresh }: Props) {
  const { connectivity } = useServices();
  const { request, startRequest } = useAccessRequest(
    connectivity.requestBluetoothAccess,
    onRefresh,
  );

  if (bluetoothState === 'not_requested') {
    return (
      <ItemRow
        title="Bluetooth"
        subtitle={
          request.status === 'failed' ? 'Couldn’t ask. Try again.' : 'Needs your permission'
        }
        leading={<IconTile icon="bluetooth" />}
        trailing={
          <View style={styles.action}>
            <TextButton
              label="Show status"
              accessibilityLabel="Show Bluetooth status"
              onPress={startRequest}
            />
          </View>
        }
      />
    );
  }
  return (
    <>
      <StatusRow title="Bluetooth" icon="bluetooth" pill={BLUETOOTH_PILLS[bluetoothState]} />
      {bluetoothState === 'unauthorized' && (
        <SettingsHint message="To see whether Bluetooth is on, allow Bluetooth for Onceover in Settings." />
      )}
    </>
  );
}

// Cancels the button's padding, so that its label lines up with the pills in the other rows.
const styles = StyleSheet.create({ action: { marginHorizontal: -spacing.sm } });
