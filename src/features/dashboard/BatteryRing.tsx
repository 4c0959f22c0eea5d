import { Circle, Path } from 'react-native-svg';

import type { DeviceSnapshot } from '../../domain/deviceSnapshot';
import { usePalette } from '../../theme/usePalette';
import { RingFrame } from '../../ui/RingFrame';
import { getArcPath, RING_CENTER, RING_RADIUS, RING_STROKE_WIDTH } from '../../utils/ringGeometry';
import { formatBatteryLevel } from '../results/deviceWording';
import { getBatteryTone } from './powerAppearance';

// An SVG arc whose ends coincide draws nothing; the round caps close the remaining gap.
const FULL_ARC_DEG = 359;

type Props = { snapshot: DeviceSnapshot | null; size: number };

export function BatteryRing({ snapshot, size }: Props) {
  const palette = usePalette();
  const level = snapshot?.batteryLevel ?? null;
  const levelText = formatBatteryLevel(level);
  return (
    <RingFrame
      size={size}
      value={level === null ? '–' : levelText}
      caption="Battery"
      accessibilityLabel={`Battery: ${snapshot ? levelText : 'Loading'}`}
    >
      <Circle
        cx={RING_CENTER}
        cy={RING_CENTER}
        r={RING_RADIUS}
        stroke={palette.border}
        strokeWidth={RING_STROKE_WIDTH}
        fill="none"
      />
      {snapshot && level !== null && (
        <Path
          d={getArcPath(0, level * FULL_ARC_DEG)}
          stroke={palette[getBatteryTone(snapshot)].fill}
          strokeWidth={RING_STROKE_WIDTH}
          strokeLinecap="round"
          fill="none"
        />
      )}
    </RingFrame>
  );
}
