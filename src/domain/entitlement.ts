import * as v from 'valibot';

import { timestampSchema } from './schemaPrimitives';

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
