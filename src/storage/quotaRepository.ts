import { quotaSchema, type UsageQuota } from '../domain/quota';
import type { JsonStore } from './jsonStore';

const QUOTA_FILE = { path: 'quota', schema: quotaSchema };

export function createQuotaRepository(jsonStore: JsonStore) {
  return {
    read: async () => (await jsonStore.read(QUOTA_FILE)).data,
    save: (quota: UsageQuota) => jsonStore.write(QUOTA_FILE, quota),
  };
}
