import { quotaSchema, type UsageQuota } from '../domain/quota';
import type { JsonStore } from './jsonStore';

const QUOTA_PATH = 'quota.json';

export function createQuotaRepository(jsonStore: JsonStore) {
  return {
    read: () => jsonStore.read(QUOTA_PATH, quotaSchema),
    save: (quota: UsageQuota) => jsonStore.write(QUOTA_PATH, quota),
  };
}
