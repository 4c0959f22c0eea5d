export const RING_VIEW_BOX = '0 0 100 100';
export const RING_CENTER = 50;
export const RING_RADIUS = 45;
export const RING_STROKE_WIDTH = 9;

// Leaves a visible gap between the round caps of neighbouring segments.
const SEGMENT_INSET_DEG = 8;

function getPoint(angleDeg: number, radius: number): string {
  const angleRad = (angleDeg * Math.PI) / 180;
  const x = RING_CENTER + radius * Math.sin(angleRad);
  const y = RING_CENTER - radius * Math.cos(angleRad);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** An SVG path that runs clockwise; 0° is at the top. The arc must be shorter than 360°. */
export function getArcPath(startDeg: number, endDeg: number, radius = RING_RADIUS): string {
  const largeArcFlag = endDeg - startDeg > 180 ? 1 : 0;
  const start = getPoint(startDeg, radius);
  const end = getPoint(endDeg, radius);
  return `M ${start} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`;
}

export function getSegmentPath(index: number, segmentCount: number): string {
  const stepDeg = 360 / segmentCount;
  return getArcPath(index * stepDeg + SEGMENT_INSET_DEG, (index + 1) * stepDeg - SEGMENT_INSET_DEG);
}
