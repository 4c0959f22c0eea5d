import { clamp } from '../../utils/numbers';

export const LEVEL_FLOOR_DB = -70;

/** Maps dBFS to a bar length from 0 to 1, for the live meter and a report's trace alike. */
export function getLevelFraction(levelDb: number): number {
  return clamp(1 - levelDb / LEVEL_FLOOR_DB, 0, 1);
}
