import type { FileStorage } from '../services/fileStorage';
import { createEntitlementRepository } from './entitlementRepository';
import { createJsonStore } from './jsonStore';
import { createQuotaRepository } from './quotaRepository';
import { createReportRepository } from './reportRepository';
import { createSettingsRepository } from './settingsRepository';

export function createRepositories(files: FileStorage) {
  const jsonStore = createJsonStore(files);
  return {
    entitlement: createEntitlementRepository(jsonStore),
    quota: createQuotaRepository(jsonStore),
    reports: createReportRepository(jsonStore),
    settings: createSettingsRepository(jsonStore),
  };
}

export type Repositories = ReturnType<typeof createRepositories>;
