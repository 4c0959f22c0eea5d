import type { Overall, StatusByTestId } from '../../domain/report';
import { TEST_IDS, type TestId } from '../../domain/testDefinitions';
import type { TestStatus } from '../../domain/testResult';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../../ui/Icon';
import type { PillProps } from '../../ui/Pill';

export const TEST_ICONS: Record<TestId, IconName> = {
  screen: 'phone-portrait-outline',
  speaker: 'volume-high-outline',
  microphone: 'mic-outline',
  vibration: 'radio-outline',
  camera: 'camera-outline',
  flashlight: 'flashlight-outline',
  motion: 'move-outline',
  proximity: 'hand-left-outline',
};

export const STATUS_PILLS: Record<TestStatus, Required<PillProps>> = {
  passed: { label: 'Passed', tone: 'success', icon: 'checkmark' },
  failed: { label: 'Failed', tone: 'danger', icon: 'close' },
  skipped: { label: 'Skipped', tone: 'warning', icon: 'remove' },
};

export const NOT_RUN_PILL: Required<PillProps> = {
  label: 'Not run',
  tone: 'neutral',
  icon: 'ellipse-outline',
};

export const OVERALL_PILLS: Record<Overall, Required<PillProps>> = {
  ok: { label: 'OK', tone: 'success', icon: 'checkmark' },
  issues: { label: 'Issues found', tone: 'danger', icon: 'alert-circle' },
  incomplete: { label: 'Incomplete', tone: 'warning', icon: 'remove' },
};

/** One tone per test, in test order; `null` for a test that was not run. */
export function getSegmentTones(statusByTestId: StatusByTestId): (Tone | null)[] {
  return TEST_IDS.map((testId) => {
    const status = statusByTestId[testId];
    return status ? STATUS_PILLS[status].tone : null;
  });
}
