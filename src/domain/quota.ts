import * as v from 'valibot';

import { formatIsoDate, toZonedTime } from '../utils/dates';
import { countSchema } from './schemaPrimitives';

export const FREE_RUNS_PER_DAY = 3;
export const FREE_REPORT_LIMIT = 5;

export const quotaSchema = v.object({ dayKey: v.string(), runsUsed: countSchema });

export type UsageQuota = v.InferOutput<typeof quotaSchema>;

/** Returns the quota for the local day of `nowMs`. Any change of day resets it. */
export function getCurrentQuota(quota: UsageQuota | null, nowMs: number): UsageQuota {
  const dayKey = formatIsoDate(toZonedTime(nowMs));
  return quota?.dayKey === dayKey ? quota : { dayKey, runsUsed: 0 };
}
