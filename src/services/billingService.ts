import type { PlanId, StoreEntitlement } from '../domain/entitlement';
import type { Unsubscribe } from './subscription';

export type Product = {
  planId: PlanId;
  /** Localised by the store and shown as is. */
  price: string;
};

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'cancelled' }
  | { status: 'unavailable' };

/** Any rejection means that the store is unavailable. */
export type BillingService = {
  getProducts: () => Promise<Product[]>;
  purchase: (planId: PlanId) => Promise<PurchaseResult>;
  /** Resolves with `null` when the store account has no active purchase. */
  restore: () => Promise<StoreEntitlement | null>;
  getEntitlement: () => Promise<StoreEntitlement>;
  onEntitlementChange: (listener: (entitlement: StoreEntitlement) => void) => Unsubscribe;
};
