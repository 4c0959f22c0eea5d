import { entitlementSchema, type Entitlement } from '../domain/entitlement';
import type { JsonStore } from './jsonStore';

const ENTITLEMENT_FILE = { path: 'entitlement', schema: entitlementSchema };

export function createEntitlementRepository(jsonStore: JsonStore) {
  return {
    read: async () => (await jsonStore.read(ENTITLEMENT_FILE)).data,
    save: (entitlement: Entitlement) => jsonStore.write(ENTITLEMENT_FILE, entitlement),
  };
}
