import { View } from 'react-native';

import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ItemRow } from '../../ui/ItemRow';
import { Pill, type PillProps } from '../../ui/Pill';

type Props = { title: string; subtitle?: string; icon: IconName; pill: PillProps };

/** Screen readers read the name and its status as one element. */
export function StatusRow({ title, subtitle, icon, pill }: Props) {
  return (
    <View accessible aria-label={`${title}: ${pill.label}`} accessibilityHint={subtitle}>
      <ItemRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} />}
        trailing={<Pill {...pill} />}
      />
    </View>
  );
}
