import type { BillingService } from '../services/billingService';

const rejectAsUnavailable = () =>
  Promise.reject(new Error('Billing is unavailable: no store adapter is configured'));

/** The billing service of a build that has no store adapter. It never grants or revokes Pro. */
export const unavailableBilling: BillingService = {
  getProducts: rejectAsUnavailable,
  purchase: () => Promise.resolve({ status: 'unavailable' }),
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  onEntitlementChange: () => () => undefined,
};
