import { OFFLINE_GRACE_PERIOD_DAYS, type PlanId, type ProStatus } from '../../domain/entitlement';
import type { PhonePlatform } from '../../domain/deviceSnapshot';
import { FREE_RUNS_PER_DAY } from '../../domain/quota';

export const PLAN_NAMES: Record<PlanId, string> = {
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
};

export const STORE_NAMES: Record<PhonePlatform, string> = {
  ios: 'the App Store',
  android: 'Google Play',
};

export const PAUSE_EXPLANATIONS: Partial<Record<ProStatus, string>> = {
  unverified: `Your subscription could not be checked for over ${OFFLINE_GRACE_PERIOD_DAYS} days. Go online and Pro comes back by itself.`,
  expired: 'Your paid period has ended. If it has renewed, go online and Pro comes back by itself.',
};

export function formatRunsLeft(runsLeft: number): string {
  return `${runsLeft} of ${FREE_RUNS_PER_DAY} runs left today`;
}
