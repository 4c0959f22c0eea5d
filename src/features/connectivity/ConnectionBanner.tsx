import type { ConnectivityState } from '../../domain/connectivityState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconTile } from '../../ui/IconTile';
import { ItemRow } from '../../ui/ItemRow';
import { RowGroup } from '../../ui/RowGroup';
import { describeConnection } from './connectionSummary';

type Props = { state: ConnectivityState };

export function ConnectionBanner({ state }: Props) {
  const { title, body, shortText, tone, icon } = describeConnection(state);
  useAnnouncement(shortText);
  return (
    <RowGroup tone={tone}>
      <ItemRow title={title} subtitle={body} leading={<IconTile icon={icon} tone={tone} />} />
    </RowGroup>
  );
}
