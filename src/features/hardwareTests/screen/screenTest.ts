import { GRID_CELL_COUNT, SCREEN_COLOR_NAMES } from '../../../domain/testParameters';
import { formatCount } from '../../../utils/text';
import type { HardwareTest } from '../hardwareTest';
import { ScreenAction } from './ScreenAction';

export const screenTest: HardwareTest = {
  LiveAction: ScreenAction,
  isFullScreen: true,
  instruction: {
    title: 'Check colours and touch',
    body: 'Look for dots, lines and patches on five colours. Then slide a finger over every square.',
  },
  describeFailure: ({ metrics: { defectColorIndex, cellsTouched = 0 } }) =>
    defectColorIndex === undefined
      ? `${formatCount(GRID_CELL_COUNT - cellsTouched, 'square')} got no touch.`
      : `You saw a defect on ${String(SCREEN_COLOR_NAMES[defectColorIndex])}.`,
  failureHint:
    'Dirt or a screen protector can look like a fault. Reach squares at the edge or by the camera by sliding in from the middle.',
};
