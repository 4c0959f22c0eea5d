import { MAX_LEVEL_SAMPLE_COUNT, MIN_PEAK_DB } from '../../../domain/testParameters';
import type { Measurements, Verdict } from '../../../domain/testResult';

export const RECORDING_DURATION_MS = 5000;
export const SAMPLE_INTERVAL_MS = RECORDING_DURATION_MS / MAX_LEVEL_SAMPLE_COUNT;

/** Rounds down, so that the stored peak is on the same side of the threshold as the reading. */
export function getLevelMeasurements(levelsDb: number[]): Measurements {
  if (levelsDb.length === 0) throw new Error('levelsDb is empty: the meter gave no reading');
  const wholeLevelsDb = levelsDb.map((levelDb) => Math.floor(levelDb));
  return {
    metrics: { peakDb: Math.max(...wholeLevelsDb) },
    evidence: { levelSamplesDb: wholeLevelsDb.slice(0, MAX_LEVEL_SAMPLE_COUNT) },
  };
}

/** Returns `null` when the recording is loud enough for the user to judge. */
export function getSilenceVerdict(measurements: Measurements): Verdict | null {
  const { peakDb } = measurements.metrics;
  if (peakDb === undefined || peakDb >= MIN_PEAK_DB) return null;
  return { ...measurements, status: 'failed', reason: 'auto', failureCode: 'level_too_low' };
}
