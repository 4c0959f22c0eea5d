// Values that both a test's verdict rule and the wording of its result depend on.

export const SCREEN_COLOR_NAMES = ['red', 'green', 'blue', 'white', 'black'] as const;

export const GRID_COLUMN_COUNT = 8;
export const GRID_ROW_COUNT = 14;
export const GRID_CELL_COUNT = GRID_COLUMN_COUNT * GRID_ROW_COUNT;

export const MAX_SPEAKER_ATTEMPT_COUNT = 3;

export const MIN_PEAK_DB = -50;
export const MAX_LEVEL_SAMPLE_COUNT = 50;

export const MIN_TILT_DEG = 45;
