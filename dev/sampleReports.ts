import type { Checklist } from '../src/domain/checklist';
import type { PhonePlatform } from '../src/domain/deviceSnapshot';
import type { Report } from '../src/domain/report';
import { createPendingReport } from '../src/domain/run';
import { TEST_IDS, type TestId } from '../src/domain/testDefinitions';
import type { TestResult, TestStatus, Verdict } from '../src/domain/testResult';
import { MS_PER_DAY, toZonedTime } from '../src/utils/dates';
import { SAMPLE_CONNECTIVITY, SAMPLE_DEVICES } from './sampleDevices';
import { FAILED_VERDICTS, PASSED_VERDICTS, SAMPLE_DURATIONS_MS } from './sampleVerdicts';

function getVerdict(testId: TestId, status: TestStatus): Verdict {
  if (status === 'skipped') return { status, reason: 'user', metrics: {} };
  return (status === 'passed' ? PASSED_VERDICTS : FAILED_VERDICTS)[testId];
}

export type ReportOptions = Partial<Omit<Report, 'results'>> & {
  platform?: PhonePlatform;
  ageDays?: number;
  /** A status, or fields that replace those of the result. Unlisted planned tests pass. */
  results?: Partial<Record<TestId, TestStatus | Partial<TestResult>>>;
};

/** A passed full check, unless `options` say otherwise. */
export function buildReport(options: ReportOptions = {}): Report {
  const { platform = 'ios', ageDays = 0, results = {}, ...fields } = options;
  const time = toZonedTime(Date.now() - ageDays * MS_PER_DAY);
  const plannedTestIds = fields.plannedTestIds ?? [...TEST_IDS];

  function buildResult(testId: TestId): TestResult {
    const entry = results[testId] ?? 'passed';
    const overrides = typeof entry === 'string' ? { status: entry } : entry;
    return {
      ...getVerdict(testId, overrides.status ?? 'passed'),
      id: crypto.randomUUID(),
      testId,
      startedAt: time.createdAt,
      durationMs: overrides.status === 'skipped' ? 0 : SAMPLE_DURATIONS_MS[testId],
      note: '',
      ...overrides,
    };
  }

  const { report } = createPendingReport(
    {
      ...time,
      id: crypto.randomUUID(),
      appVersion: '1.0.0',
      kind: plannedTestIds.length === 1 ? 'single' : 'full',
      parentReportId: null,
      plannedTestIds,
      results: plannedTestIds.map(buildResult),
      startedAsPro: true,
    },
    {
      snapshot: { ...SAMPLE_DEVICES[platform], takenAt: time.createdAt },
      connectivity: SAMPLE_CONNECTIVITY[platform],
    },
  );
  return { ...report, ...fields };
}

const MEASURED = { source: 'measured', status: 'fine' } as const;
const FINE = { source: 'tester', status: 'fine' } as const;
const PROBLEM = { source: 'tester', status: 'problem' } as const;

/** Has every kind of answer, and only items that both platforms offer. */
export const SAMPLE_CHECKLIST: Checklist = {
  batteryCapacityPercent: 87,
  answers: {
    charging: MEASURED,
    multiTouch: MEASURED,
    volumeButtons: FINE,
    batteryCapacity: FINE,
    carrierLock: PROBLEM,
    deviceManagement: FINE,
    biometrics: FINE,
    sideButtons: FINE,
    bodyDamage: PROBLEM,
    imei: FINE,
  },
};

/** Five reports of one phone's life, oldest first. */
export function buildSampleHistory(platform: PhonePlatform): Report[] {
  const afterDrop = buildReport({
    platform,
    ageDays: 20,
    title: 'After the drop',
    results: {
      speaker: 'failed',
      microphone: { metrics: { peakDb: -13 } },
      flashlight: 'skipped',
    },
  });
  return [
    buildReport({ platform, ageDays: 39, title: 'Day one' }),
    afterDrop,
    buildReport({
      platform,
      ageDays: 19,
      kind: 'rerun',
      parentReportId: afterDrop.id,
      plannedTestIds: ['speaker'],
    }),
    buildReport({ platform, ageDays: 5, plannedTestIds: ['vibration'] }),
    buildReport({
      platform,
      ageDays: 2,
      title: 'Before selling',
      note: 'Small crack at the lower right. Always kept in a case.',
      results: {
        screen: { status: 'failed', note: 'Right edge, under the crack.' },
        flashlight: 'skipped',
      },
    }),
  ];
}

/** The re-run passes Screen and fails Camera again. */
export function buildParentAndRerun() {
  const parent = buildReport({ ageDays: 2, results: { screen: 'failed', camera: 'failed' } });
  const rerun = buildReport({
    kind: 'rerun',
    parentReportId: parent.id,
    plannedTestIds: ['screen', 'camera'],
    results: { camera: 'failed' },
  });
  return { parent, rerun };
}
