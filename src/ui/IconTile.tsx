import { StyleSheet, View } from 'react-native';

import { radius, sizes, type Tone } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; isSolid?: boolean };

export function IconTile({ icon, tone = 'accent', isSolid = false }: Props) {
  const palette = usePalette();
  const { text, tint } = palette[tone];
  return (
    <View style={[styles.tile, { backgroundColor: isSolid ? text : tint }]}>
      <Icon name={icon} size={22} color={isSolid ? palette.onAccent : text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
