import { createSingleTestRequest, FULL_CHECK_REQUEST, type RunRequest } from '../run';
import { getRunRestriction } from '../runAccess';
import type { TestId } from '../testDefinitions';

const FREE_ACCESS = { isPro: false, runsLeft: 1 };
const EXHAUSTED_ACCESS = { isPro: false, runsLeft: 0 };

function createRerun(plannedTestIds: TestId[]): RunRequest {
  return { kind: 'rerun', plannedTestIds, parentReportId: null };
}

it.each(['screen', 'speaker', 'vibration', 'flashlight'] as const)(
  'lets a free user run the %s test',
  (testId) => {
    expect(getRunRestriction(createSingleTestRequest(testId), FREE_ACCESS)).toBeNull();
  },
);

it.each(['microphone', 'camera', 'motion', 'proximity'] as const)(
  'restricts the %s test to Pro',
  (testId) => {
    expect(getRunRestriction(createSingleTestRequest(testId), FREE_ACCESS)).toBe('pro_test');
  },
);

it('restricts the full check to Pro', () => {
  expect(getRunRestriction(FULL_CHECK_REQUEST, FREE_ACCESS)).toBe('full_check');
});

it('allows a re-run of several free tests with one run left', () => {
  expect(getRunRestriction(createRerun(['screen', 'speaker']), FREE_ACCESS)).toBeNull();
});

it('restricts a re-run that contains a pro-only test', () => {
  expect(getRunRestriction(createRerun(['screen', 'camera']), FREE_ACCESS)).toBe('pro_test');
});

it('restricts a free test when no run is left', () => {
  expect(getRunRestriction(createSingleTestRequest('screen'), EXHAUSTED_ACCESS)).toBe('quota');
});

it('names the pro-only test rather than the quota when both apply', () => {
  expect(getRunRestriction(createSingleTestRequest('camera'), EXHAUSTED_ACCESS)).toBe('pro_test');
});

it('places no restriction on Pro', () => {
  expect(getRunRestriction(FULL_CHECK_REQUEST, { isPro: true, runsLeft: 0 })).toBeNull();
});
