import { buildReport, type ReportOptions } from '../../../../dev/sampleReports';
import type { TestId } from '../../../domain/testDefinitions';
import type { TestResult } from '../../../domain/testResult';
import { describeResults } from '../resultWording';

type Fields = Partial<TestResult>;

function describeOne(testId: TestId, fields: Fields) {
  const options: ReportOptions = { plannedTestIds: [testId], results: { [testId]: fields } };
  return describeResults(buildReport(options))[0];
}

const failed = { status: 'failed' } as const;
const skipped = { status: 'skipped' } as const;

it.each<[TestId, Fields, string]>([
  ['screen', {}, 'Touch measured, colours by eye'],
  ['motion', {}, 'Measured'],
  ['vibration', {}, 'Confirmed by tester'],
  ['vibration', failed, 'Reported by tester'],
  ['screen', failed, 'Ended by tester'],
  ['microphone', failed, 'Measured'],
  ['proximity', failed, 'Measured, timed out'],
  ['camera', skipped, 'Skipped by tester'],
  ['camera', { ...skipped, reason: 'permission_denied' }, 'Could not run'],
  ['camera', { ...skipped, reason: null }, 'Could not run'],
  ['flashlight', { ...skipped, reason: 'unsupported' }, 'Not available'],
])('gives the method of %s %j as "%s"', (testId, fields, expectedMethod) => {
  expect(describeOne(testId, fields)?.method).toBe(expectedMethod);
});

it.each<[TestId, Fields, string[]]>([
  ['screen', {}, ['112 of 112 squares touched']],
  ['screen', failed, ['107 of 112 squares touched']],
  [
    'screen',
    { ...failed, failureCode: 'color_defect', metrics: { defectColorIndex: 0 } },
    ['Defect seen on the red screen'],
  ],
  [
    'screen',
    { ...failed, failureCode: 'color_defect', metrics: {} },
    ['Defect seen on a solid colour'],
  ],
  ['speaker', { metrics: { attemptCount: 2 } }, ['Digits matched on the second try']],
  ['speaker', failed, ['Sound was distorted', 'Volume at 70%']],
  ['speaker', { ...failed, failureCode: 'no_sound', metrics: {} }, ['No sound heard']],
  [
    'speaker',
    { ...failed, failureCode: 'digits_mismatch', metrics: { attemptCount: 3 } },
    ['Digits did not match', '3 wrong tries'],
  ],
  ['microphone', {}, ['Loudest −11 dBFS (needs −50)']],
  [
    'microphone',
    { ...failed, metrics: { peakDb: -50.2 } },
    ['Too quiet', 'Loudest −51 dBFS (needs −50)'],
  ],
  ['microphone', { ...skipped, reason: 'permission_denied' }, ['Microphone access was off']],
  ['flashlight', { ...skipped, reason: 'permission_denied' }, ['Camera access was off']],
  ['flashlight', { ...skipped, reason: 'unsupported' }, ['No flashlight found']],
  ['vibration', { ...skipped, reason: null }, ['An error stopped the test']],
  ['vibration', {}, []],
  ['camera', failed, ['Back camera passed', 'Front camera failed']],
  [
    'camera',
    { ...failed, evidence: { cameraStatuses: { back: 'failed', front: 'unsupported' } } },
    ['Back camera failed', 'Front camera not found'],
  ],
  [
    'camera',
    { ...skipped, evidence: { cameraStatuses: { back: 'error', front: 'skipped' } } },
    ['Back camera could not start', 'Front camera skipped'],
  ],
  ['motion', {}, ['52° forward, 58° sideways (needs 45°)', 'Fastest turn 2.4 rad/s']],
  [
    'motion',
    { ...failed, metrics: { forwardTiltDeg: 44.8, sidewaysTiltDeg: 60 } },
    ['44° forward, 60° sideways (needs 45°)', 'The gyroscope gave no reading'],
  ],
  [
    'motion',
    { ...failed, metrics: {} },
    ['The accelerometer gave no reading', 'The gyroscope gave no reading'],
  ],
  ['motion', skipped, []],
  ['proximity', {}, ['Covered after 2.1 s (limit 15 s)']],
  ['proximity', failed, ['Nothing detected in 15 s']],
  [
    'proximity',
    { ...skipped, reason: 'unsupported' },
    ['No sensor found, or the tester said that apps cannot use it'],
  ],
])('gives the evidence of %s %j as %j', (testId, fields, expectedLines) => {
  expect(describeOne(testId, fields)?.evidenceLines).toEqual(expectedLines);
});

it.each([
  [0, '0 s'],
  [41_400, '41 s'],
  [59_600, '1 min 0 s'],
  [125_000, '2 min 5 s'],
])('formats %i ms as "%s"', (durationMs, expectedText) => {
  expect(describeOne('screen', { durationMs })?.duration).toBe(expectedText);
});

it('lists the planned tests that a killed run never reached', () => {
  const report = buildReport();

  const descriptions = describeResults({ ...report, results: report.results.slice(0, 6) });

  expect(descriptions.slice(5).map(({ title, pill }) => `${title} ${pill.label}`)).toEqual([
    'Flashlight Passed',
    'Motion Not run',
    'Proximity Not run',
  ]);
});

it('draws an untouched cell at its column and row', () => {
  const figure = describeOne('screen', {
    ...failed,
    evidence: { untouchedCellIndexes: [17] },
  })?.figure;

  expect(figure?.layers.find(({ tone }) => tone === 'danger')?.path).toMatch(/^M8 15h[^M]+$/);
});

it('draws no touch map for a skipped grid, whose cells were never tried', () => {
  const fields = { ...skipped, evidence: { untouchedCellIndexes: [1, 2] } };

  expect(describeOne('screen', fields)?.figure).toBeNull();
});

it('separates the level samples that reach the threshold from those that do not', () => {
  const figure = describeOne('microphone', {
    evidence: { levelSamplesDb: [-160, -50, 0] },
  })?.figure;

  const barCounts = figure?.layers.map(({ tone, path }) => [tone, path.split('M').length - 1]);
  expect(barCounts).toEqual([
    ['neutral', 1],
    ['accent', 2],
  ]);
});
