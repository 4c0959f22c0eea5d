import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { usePalette } from '../../../theme/usePalette';
import { Halo } from '../../../ui/Halo';
import { useIllustrationScale } from '../../../ui/useIllustrationScale';

const MAX_SIZE = 280;
const HALO_DIAMETER = 150;

/** A phone with a hand over its top edge. */
export function SensorDiagram() {
  const palette = usePalette();
  const size = MAX_SIZE * useIllustrationScale();
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect
          transform="translate(30 16)"
          width={40}
          height={82}
          rx={8}
          fill={palette.surface}
          stroke={palette.neutral.border}
          strokeWidth={1.2}
        />
        <Rect
          transform="translate(43 92)"
          width={14}
          height={1.4}
          rx={0.7}
          fill={palette.neutral.border}
        />
      </Svg>
      <View style={StyleSheet.absoluteFill}>
        <Halo icon="hand-left" maxDiameter={HALO_DIAMETER} isPulsing />
      </View>
    </View>
  );
}
