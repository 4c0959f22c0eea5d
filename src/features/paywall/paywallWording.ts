import type { PlanId } from '../../domain/entitlement';
import { FREE_REPORT_LIMIT, FREE_RUNS_PER_DAY } from '../../domain/quota';
import { TEST_DEFINITIONS, TEST_IDS, type TestId } from '../../domain/testDefinitions';
import type { StackRoutes } from '../../navigation/types';

const BILLING_PERIODS = { weekly: 'week', monthly: 'month', yearly: 'year' };

export const PRO_BENEFITS = [
  `All ${TEST_IDS.length} tests and the full check`,
  'Unlimited runs every day',
  'Keep as many reports as you like',
];

function describeProTests(testIds: TestId[]): string {
  const [firstTitle, ...otherTitles] = testIds
    .map((testId) => TEST_DEFINITIONS[testId])
    .filter(({ proOnly }) => proOnly)
    .map(({ title }) => title);
  return firstTitle !== undefined && otherTitles.length === 0
    ? `The ${firstTitle} test is part of Pro.`
    : 'Some of these tests are part of Pro.';
}

export function describeReason({ reason, runRequest }: StackRoutes['Paywall']): string {
  switch (reason) {
    case 'quota':
      return `You have used today’s ${FREE_RUNS_PER_DAY} free runs.`;
    case 'full_check':
      return 'The full check is part of Pro.';
    case 'pro_test':
      return describeProTests(runRequest?.plannedTestIds ?? []);
    case 'report_limit':
      return `The free version keeps ${FREE_REPORT_LIMIT} reports.`;
    case 'upgrade':
      return 'Remove every limit of the free version.';
  }
}

export function describeRenewal(planId: PlanId): string {
  return planId === 'lifetime' ? 'Pay once' : `Renews every ${BILLING_PERIODS[planId]}`;
}

export function describeBillingTerms(planId: PlanId, price: string): string {
  return planId === 'lifetime'
    ? `${price} once. No subscription.`
    : `${price} a ${BILLING_PERIODS[planId]}. Renews until you cancel.`;
}
