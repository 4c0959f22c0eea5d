import { HISTORY_DURATION_MS, type Sample } from './sampleHistory';

export const SPARKLINE_HEIGHT = 32;
export const SPARKLINE_STROKE_WIDTH = 2;

/**
 * An SVG path with the newest sample at the right edge. Values run from -1 (bottom) to 1 (top).
 * `isStepped` holds each value until the next sample, for a sensor that has only two states.
 */
export function getSparklinePath(
  samples: Sample<number>[],
  width: number,
  isStepped = false,
): string {
  const endMs = samples.at(-1)?.timeMs ?? 0;
  const centerY = SPARKLINE_HEIGHT / 2;
  const commands = samples.map(({ timeMs, value }, index) => {
    const x = (width * (1 - (endMs - timeMs) / HISTORY_DURATION_MS)).toFixed(1);
    const y = (centerY - value * (centerY - SPARKLINE_STROKE_WIDTH)).toFixed(1);
    if (index === 0) return `M${x} ${y}`;
    return isStepped ? `H${x}V${y}` : `L${x} ${y}`;
  });
  return commands.join('');
}
