import { entitlementSchema, type Entitlement } from '../domain/entitlement';
import type { JsonStore } from './jsonStore';

const ENTITLEMENT_PATH = 'entitlement.json';

export function createEntitlementRepository(jsonStore: JsonStore) {
  return {
    read: () => jsonStore.read(ENTITLEMENT_PATH, entitlementSchema),
    save: (entitlement: Entitlement) => jsonStore.write(ENTITLEMENT_PATH, entitlement),
  };
}
