import { GRID_CELL_COUNT } from '../../../domain/testParameters';
import type { Measurements, Verdict } from '../../../domain/testResult';

export function getGridMeasurements(untouchedCellIndexes: number[]): Measurements {
  return {
    metrics: { cellsTouched: GRID_CELL_COUNT - untouchedCellIndexes.length },
    evidence: { untouchedCellIndexes },
  };
}

export function getGridVerdict(untouchedCellIndexes: number[]): Verdict {
  const measurements = getGridMeasurements(untouchedCellIndexes);
  return untouchedCellIndexes.length === 0
    ? { ...measurements, status: 'passed', reason: 'auto' }
    : { ...measurements, status: 'failed', reason: 'user', failureCode: 'touch_incomplete' };
}

export function getColorDefectVerdict(defectColorIndex: number): Verdict {
  return {
    status: 'failed',
    reason: 'user',
    failureCode: 'color_defect',
    metrics: { defectColorIndex },
  };
}
