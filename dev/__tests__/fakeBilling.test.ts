import { describeBillingContract } from '../../test-support/billingContract';
import { createFakeBilling, createStoreEntitlement } from '../fakeBilling';

describeBillingContract('The fake store', () => {
  const billing = createFakeBilling(Date.now);
  const { state } = billing;
  return {
    billing,
    grantPlan: (plan) => state.update({ entitlement: createStoreEntitlement(plan, Date.now()) }),
    expireSubscription: () =>
      state.update({
        entitlement: { ...state.get().entitlement, expiresAt: new Date().toISOString() },
      }),
    cancelNextPurchase: () => state.update({ behavior: 'cancelling' }),
    refuseNextPurchase: () => state.update({ behavior: 'refusing' }),
    disconnectStore: () => state.update({ behavior: 'unavailable' }),
  };
});
