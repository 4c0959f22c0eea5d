import { buildReport } from '../../../dev/sampleReports';
import { compareReports, compareStatuses, findDefaultBaseline } from '../comparison';
import type { Report } from '../report';
import { summarizeReport } from '../reportSummary';

it.each([
  ['passed', 'passed', 'still_passing'],
  ['passed', 'failed', 'now_failing'],
  ['passed', 'skipped', 'not_compared'],
  ['passed', undefined, 'not_compared'],
  ['failed', 'passed', 'now_passing'],
  ['failed', 'failed', 'still_failing'],
  ['failed', 'skipped', 'not_compared'],
  ['failed', undefined, 'not_compared'],
  ['skipped', 'passed', 'not_compared'],
  ['skipped', 'failed', 'not_compared'],
  ['skipped', 'skipped', 'not_compared'],
  ['skipped', undefined, 'not_compared'],
  [undefined, 'passed', 'not_compared'],
  [undefined, 'failed', 'not_compared'],
  [undefined, 'skipped', 'not_compared'],
  [undefined, undefined, 'not_compared'],
] as const)('compares %s with a later %s as %s', (earlierStatus, laterStatus, expected) => {
  expect(compareStatuses(earlierStatus, laterStatus)).toBe(expected);
});

describe('compareReports', () => {
  it('gives the same comparison for either argument order', () => {
    const earlier = buildReport({ ageDays: 2 });
    const later = buildReport({ results: { screen: 'failed' } });

    expect(compareReports(later, earlier)).toEqual(compareReports(earlier, later));
    expect(compareReports(later, earlier).earlier).toBe(earlier);
  });

  it('puts a parent before a re-run that has an earlier timestamp', () => {
    const parent = buildReport();
    const rerun = buildReport({ ageDays: 3, parentReportId: parent.id });

    expect(compareReports(rerun, parent).earlier).toBe(parent);
    expect(compareReports(parent, rerun).earlier).toBe(parent);
  });

  it('omits a test that neither report contains', () => {
    const { tests } = compareReports(
      buildReport({ ageDays: 1, plannedTestIds: ['screen'] }),
      buildReport({ plannedTestIds: ['motion'] }),
    );

    expect(tests.map(({ testId }) => testId)).toEqual(['screen', 'motion']);
  });
});

describe('findDefaultBaseline', () => {
  const findBaselineId = (report: Report, newestFirst: Report[]) =>
    findDefaultBaseline(report, newestFirst.map(summarizeReport))?.id;

  it('prefers the parent to a more recent report', () => {
    const parent = buildReport({ ageDays: 9 });
    const rerun = buildReport({ parentReportId: parent.id });

    expect(findBaselineId(rerun, [rerun, buildReport({ ageDays: 1 }), parent])).toBe(parent.id);
  });

  it('takes the latest earlier report with a verdict on a shared test', () => {
    const report = buildReport({ ageDays: 1, plannedTestIds: ['screen'] });
    const expected = buildReport({ ageDays: 4 });
    const reports = [
      buildReport(),
      report,
      buildReport({ ageDays: 2, plannedTestIds: ['speaker'] }),
      buildReport({ ageDays: 3, results: { screen: 'skipped' } }),
      expected,
      buildReport({ ageDays: 5 }),
    ];

    expect(findBaselineId(report, reports)).toBe(expected.id);
  });
});
