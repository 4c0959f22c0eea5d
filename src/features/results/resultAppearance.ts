import type { Overall, StatusByTestId } from '../../domain/report';
import type { ReportSummary } from '../../domain/reportSummary';
import { TEST_IDS, type TestId } from '../../domain/testDefinitions';
import type { TestStatus } from '../../domain/testResult';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../../ui/Icon';
import type { PillProps } from '../../ui/Pill';
import { formatCount } from '../../utils/text';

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

const OVERALL_PILLS: Record<Overall, Required<PillProps>> = {
  ok: { label: 'OK', tone: 'success', icon: 'checkmark' },
  issues: { label: 'Issues found', tone: 'danger', icon: 'alert-circle' },
  incomplete: { label: 'Incomplete', tone: 'warning', icon: 'remove' },
};

/** The badge, then any checklist problems, which `overall` ignores and "OK" must not hide. */
export function getOverallPills(summary: ReportSummary): Required<PillProps>[] {
  const { overall, checklistProblemCount } = summary;
  if (!checklistProblemCount) return [OVERALL_PILLS[overall]];
  const label = formatCount(checklistProblemCount, 'checklist problem');
  return [OVERALL_PILLS[overall], { ...OVERALL_PILLS.issues, label }];
}

/** "OK", or "OK, 2 checklist problems" */
export function formatOverall(summary: ReportSummary): string {
  return getOverallPills(summary)
    .map(({ label }) => label)
    .join(', ');
}

/** One tone per test, in test order; `null` for a test that was not run. */
export function getSegmentTones(statusByTestId: StatusByTestId): (Tone | null)[] {
  return TEST_IDS.map((testId) => {
    const status = statusByTestId[testId];
    return status ? STATUS_PILLS[status].tone : null;
  });
}
