import type { PlanId, StoreEntitlement } from '../domain/entitlement';
import type { Unsubscribe } from './subscription';

export type Product = {
  planId: PlanId;
  /** Localised by the store and shown as is. */
  price: string;
};

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  /** Also a refused or deferred payment: the store's own sheet explains those. */
  | { status: 'cancelled' }
  | { status: 'unavailable' };

/**
 * Any rejection means that the store is unavailable. The app applies the timeout, so an adapter
 * needs none. test-support/billingContract.ts is the executable form of this contract.
 */
export type BillingService = {
  getProducts: () => Promise<Product[]>;
  purchase: (planId: PlanId) => Promise<PurchaseResult>;
  /** Resolves with `null` when the store account has no active purchase. */
  restore: () => Promise<StoreEntitlement | null>;
  /** Rejects when the store cannot answer: `isPro: false` would revoke a cached purchase. */
  getEntitlement: () => Promise<StoreEntitlement>;
  /** Also fires for a `purchase` call, which may complete after the app's timeout. */
  onEntitlementChange: (listener: (entitlement: StoreEntitlement) => void) => Unsubscribe;
};
