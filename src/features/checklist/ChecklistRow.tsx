import { IconTile } from '../../ui/IconTile';
import { ItemRow } from '../../ui/ItemRow';
import { Pill } from '../../ui/Pill';
import { formatItemDetail, type ItemDescription } from './checklistWording';

type Props = { description: ItemDescription; onPress?: () => void };

export function ChecklistRow({ description, onPress }: Props) {
  const { item, pill, source } = description;
  return (
    <ItemRow
      title={item.title}
      subtitle={formatItemDetail(description) ?? pill.label}
      leading={<IconTile icon={item.icon} tone={pill.tone} />}
      trailing={source !== null && <Pill {...pill} />}
      onPress={onPress}
    />
  );
}
