import * as v from 'valibot';

import { MS_PER_DAY } from '../utils/dates';
import { timestampSchema } from './schemaPrimitives';

const OFFLINE_GRACE_PERIOD_MS = 7 * MS_PER_DAY;

export const PLAN_IDS = ['weekly', 'monthly', 'yearly', 'lifetime'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export const entitlementSchema = v.object({
  isPro: v.boolean(),
  plan: v.nullable(v.picklist(PLAN_IDS)),
  expiresAt: v.nullable(timestampSchema),
  lastCheckedAt: timestampSchema,
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export type StoreEntitlement = Omit<Entitlement, 'lastCheckedAt'>;

export function isProActive(entitlement: Entitlement | null, nowMs: number): boolean {
  if (!entitlement?.isPro) return false;
  if (entitlement.plan === 'lifetime') return true;
  const { expiresAt, lastCheckedAt } = entitlement;
  const isUnexpired = expiresAt !== null && Date.parse(expiresAt) > nowMs;
  return isUnexpired && nowMs - Date.parse(lastCheckedAt) <= OFFLINE_GRACE_PERIOD_MS;
}
