import { IconTile } from '../../ui/IconTile';
import { ItemRow } from '../../ui/ItemRow';
import { UNAVAILABLE } from '../results/deviceWording';
import { describeConnection } from './connectionSummary';
import { useConnectivity } from './useConnectivity';

type Props = { refreshIntervalMs: number; onPress: () => void };

export function ConnectivityLink({ refreshIntervalMs, onPress }: Props) {
  const { status, value } = useConnectivity(refreshIntervalMs);
  const fallbackSubtitle = status === 'loading' ? 'Checking…' : UNAVAILABLE;
  return (
    <ItemRow
      title="Connectivity"
      subtitle={value ? describeConnection(value).shortText : fallbackSubtitle}
      leading={<IconTile icon="wifi" />}
      onPress={onPress}
    />
  );
}
