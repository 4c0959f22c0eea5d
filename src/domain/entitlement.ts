import * as v from 'valibot';

import { MS_PER_DAY } from '../utils/dates';
import { timestampSchema } from './schemaPrimitives';

export const OFFLINE_GRACE_PERIOD_DAYS = 7;

export const PLAN_IDS = ['weekly', 'monthly', 'yearly', 'lifetime'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

/** Normalises `expiresAt` to UTC, so that every accepted answer can be read back from the cache. */
export const storeEntitlementSchema = v.pipe(
  v.object({
    isPro: v.boolean(),
    plan: v.nullable(v.picklist(PLAN_IDS)),
    expiresAt: v.nullable(
      v.pipe(
        v.string(),
        v.toDate(),
        v.transform((date) => date.toISOString()),
        timestampSchema,
      ),
    ),
  }),
  v.check(
    ({ isPro, plan, expiresAt }) =>
      !isPro || plan === 'lifetime' || (plan !== null && expiresAt !== null),
    'isPro requires a plan, and a subscription plan requires expiresAt',
  ),
);

export type StoreEntitlement = v.InferOutput<typeof storeEntitlementSchema>;

export const entitlementSchema = v.object({
  ...storeEntitlementSchema.entries,
  lastCheckedAt: timestampSchema,
  /** The latest reading of the device clock since the check, and the time that it counted as. */
  clockReading: v.optional(v.object({ deviceMs: v.number(), effectiveMs: v.number() })),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

/** `expired` and `unverified` are cached subscriptions that the store may still confirm. */
export type ProStatus = 'free' | 'active' | 'expired' | 'unverified';

/**
 * Equals `nowMs` unless the device clock was set back. Time then continues from the previous
 * reading, so that a clock rollback neither extends a subscription nor ends it.
 */
function getEffectiveTimeMs({ clockReading }: Entitlement, nowMs: number): number {
  if (!clockReading || nowMs >= clockReading.effectiveMs) return nowMs;
  return clockReading.effectiveMs + Math.max(0, nowMs - clockReading.deviceMs);
}

export function addClockReading(entitlement: Entitlement, nowMs: number): Entitlement {
  const effectiveMs = getEffectiveTimeMs(entitlement, nowMs);
  return { ...entitlement, clockReading: { deviceMs: nowMs, effectiveMs } };
}

export function createEntitlement(answer: StoreEntitlement, nowMs: number): Entitlement {
  return addClockReading({ ...answer, lastCheckedAt: new Date(nowMs).toISOString() }, nowMs);
}

export function getProStatus(entitlement: Entitlement | null, nowMs: number): ProStatus {
  if (!entitlement?.isPro) return 'free';
  const { plan, expiresAt, lastCheckedAt } = entitlement;
  if (plan === 'lifetime') return 'active';

  const effectiveMs = getEffectiveTimeMs(entitlement, nowMs);
  if (expiresAt === null || Date.parse(expiresAt) <= effectiveMs) return 'expired';
  const cacheAgeMs = effectiveMs - Date.parse(lastCheckedAt);
  return cacheAgeMs <= OFFLINE_GRACE_PERIOD_DAYS * MS_PER_DAY ? 'active' : 'unverified';
}
