import Svg, { Circle, Path } from 'react-native-svg';

import { MIN_TILT_DEG } from '../../../domain/testParameters';
import { usePalette } from '../../../theme/usePalette';
import { useIllustrationScale } from '../../../ui/useIllustrationScale';
import { getArcPath, RING_CENTER, RING_VIEW_BOX } from '../../../utils/ringGeometry';
import type { Tilt } from './tiltRules';

const MAX_SIZE = 244;
const DIAL_RADIUS = 49.5;
const TARGET_RADIUS = 33;
const DOT_RADIUS = 6;
const TARGET_HALF_ANGLE_DEG = 30;

const getTargetPath = (anglesDeg: number[]) =>
  anglesDeg
    .map((angle) =>
      getArcPath(angle - TARGET_HALF_ANGLE_DEG, angle + TARGET_HALF_ANGLE_DEG, TARGET_RADIUS),
    )
    .join(' ');

const FORWARD_TARGET_PATH = getTargetPath([0, 180]);
const SIDEWAYS_TARGET_PATH = getTargetPath([90, 270]);

/** The dot rolls downhill like a ball, and reaches the ring at the required tilt. */
function getDotCenter({ forwardDeg, sidewaysDeg }: Tilt) {
  const unitsPerDeg = Math.min(
    TARGET_RADIUS / MIN_TILT_DEG,
    (DIAL_RADIUS - DOT_RADIUS) / Math.hypot(forwardDeg, sidewaysDeg),
  );
  return {
    cx: RING_CENTER + sidewaysDeg * unitsPerDeg,
    cy: RING_CENTER + forwardDeg * unitsPerDeg,
  };
}

type Props = { tilt: Tilt | null; isForwardDone: boolean; isSidewaysDone: boolean };

export function TiltDial({ tilt, isForwardDone, isSidewaysDone }: Props) {
  const palette = usePalette();
  const size = MAX_SIZE * useIllustrationScale();
  const center = { cx: RING_CENTER, cy: RING_CENTER };
  const renderTarget = (path: string, isDone: boolean) => (
    <Path
      d={path}
      fill="none"
      stroke={isDone ? palette.success.fill : palette.accent.border}
      strokeWidth={3}
      strokeLinecap="round"
    />
  );
  return (
    <Svg width={size} height={size} viewBox={RING_VIEW_BOX}>
      <Circle
        {...center}
        r={DIAL_RADIUS}
        fill={palette.surface}
        stroke={palette.border}
        strokeWidth={0.5}
      />
      <Path d="M50 1V99M1 50H99" stroke={palette.border} strokeWidth={0.5} />
      <Circle
        {...center}
        r={TARGET_RADIUS}
        fill="none"
        stroke={palette.textMuted}
        strokeWidth={0.4}
        strokeDasharray="1.2 2"
      />
      {renderTarget(FORWARD_TARGET_PATH, isForwardDone)}
      {renderTarget(SIDEWAYS_TARGET_PATH, isSidewaysDone)}
      {tilt && (
        <>
          <Circle {...getDotCenter(tilt)} r={DOT_RADIUS * 1.7} fill={palette.accent.tint} />
          <Circle {...getDotCenter(tilt)} r={DOT_RADIUS} fill={palette.accent.fill} />
        </>
      )}
    </Svg>
  );
}
