import {
  GRID_CELL_COUNT,
  GRID_COLUMN_COUNT,
  GRID_ROW_COUNT,
  MAX_LEVEL_SAMPLE_COUNT,
  MIN_PEAK_DB,
} from '../../domain/testParameters';
import type { TestResult } from '../../domain/testResult';
import type { Palette, Tone } from '../../theme/tokens';
import { getLevelFraction } from './levelScale';
import { formatCount } from '../../utils/text';

/** An SVG path, filled and stroked in one colour with round caps and joins. */
type FigureLayer = { path: string; strokeWidth: number; tone: Tone | null };

/** A drawing that the screen and the PDF both render. */
export type EvidenceFigure = {
  width: number;
  height: number;
  layers: FigureLayer[];
  /** The text equivalent of the drawing. */
  label: string;
  /** Explains the marks without naming a colour, since the PDF may be printed in grey. */
  legend: string | null;
};

const CELL_PITCH = 7;
const CELL_STROKE_WIDTH = 2;
const CELL_SIDE = 3.8;

const BAR_PITCH = 3.6;
const BAR_STROKE_WIDTH = 2;
const TRACE_HEIGHT = 28;

export function getLayerColor({ tone }: FigureLayer, palette: Palette): string {
  return tone ? palette[tone].text : palette.border;
}

function getCellPath(cellIndex: number): string {
  const x = (cellIndex % GRID_COLUMN_COUNT) * CELL_PITCH + CELL_STROKE_WIDTH / 2;
  const y = Math.floor(cellIndex / GRID_COLUMN_COUNT) * CELL_PITCH + CELL_STROKE_WIDTH / 2;
  return `M${x} ${y}h${CELL_SIDE}v${CELL_SIDE}h-${CELL_SIDE}z`;
}

function createTouchMap(untouchedIndexes: number[]): EvidenceFigure {
  const touchedIndexes = Array.from({ length: GRID_CELL_COUNT }, (_, index) => index).filter(
    (index) => !untouchedIndexes.includes(index),
  );
  const createLayer = (indexes: number[], tone: Tone | null) => ({
    path: indexes.map(getCellPath).join(''),
    strokeWidth: CELL_STROKE_WIDTH,
    tone,
  });
  return {
    width: GRID_COLUMN_COUNT * CELL_PITCH,
    height: GRID_ROW_COUNT * CELL_PITCH,
    layers: [createLayer(touchedIndexes, null), createLayer(untouchedIndexes, 'danger')],
    label: `Map of the screen with ${formatCount(untouchedIndexes.length, 'untouched square')}`,
    legend: 'Marked ones got no touch',
  };
}

/** A bar centred on the middle line. The scale is fixed, so a quiet recording looks flat. */
function getBarPath(levelDb: number, sampleIndex: number): string {
  const length = getLevelFraction(levelDb) * (TRACE_HEIGHT - BAR_STROKE_WIDTH);
  const x = (sampleIndex + 0.5) * BAR_PITCH;
  return `M${x.toFixed(1)} ${((TRACE_HEIGHT - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
}

function createLevelTrace(samplesDb: number[]): EvidenceFigure {
  const createLayer = (isAudible: boolean, tone: Tone) => ({
    path: samplesDb
      .map((levelDb, index) =>
        levelDb >= MIN_PEAK_DB === isAudible ? getBarPath(levelDb, index) : '',
      )
      .join(''),
    strokeWidth: BAR_STROKE_WIDTH,
    tone,
  });
  return {
    width: MAX_LEVEL_SAMPLE_COUNT * BAR_PITCH,
    height: TRACE_HEIGHT,
    layers: [createLayer(false, 'neutral'), createLayer(true, 'accent')],
    label: 'Sound level during the recording',
    legend: null,
  };
}

export function getEvidenceFigure({ status, evidence = {} }: TestResult): EvidenceFigure | null {
  const { untouchedCellIndexes = [], levelSamplesDb = [] } = evidence;
  // After a skip, an untouched cell was never tried and must not look dead.
  if (status === 'failed' && untouchedCellIndexes.length > 0) {
    return createTouchMap(untouchedCellIndexes);
  }
  return levelSamplesDb.length > 0 ? createLevelTrace(levelSamplesDb) : null;
}
