import * as v from 'valibot';

import { PLAN_IDS, storeEntitlementSchema, type PlanId } from '../src/domain/entitlement';
import type { BillingService } from '../src/services/billingService';

/** An implementation under test, and the controls of the store behind it. */
export type BillingHarness = {
  /** Connected to a store account that owns nothing. */
  billing: BillingService;
  /** Gives the account `planId`, as a purchase on another device does. */
  grantPlan: (planId: PlanId) => Promise<void> | void;
  expireSubscription: () => Promise<void> | void;
  cancelNextPurchase: () => void;
  refuseNextPurchase: () => void;
  disconnectStore: () => void;
};

/** Declares the tests that every BillingService must pass. `createHarness` runs before each. */
export function describeBillingContract(name: string, createHarness: () => BillingHarness): void {
  describe(`${name} as a BillingService`, () => {
    let harness: BillingHarness;
    let billing: BillingService;

    beforeEach(() => {
      harness = createHarness();
      billing = harness.billing;
    });

    it('offers each of the four plans once, with a price', async () => {
      const products = await billing.getProducts();

      expect(products.map(({ planId }) => planId).sort()).toEqual([...PLAN_IDS].sort());
      for (const { price } of products) expect(price).toMatch(/\p{Nd}/u);
    });

    it('reports no Pro for an account that owns nothing', async () => {
      expect(await billing.getEntitlement()).toEqual({ isPro: false, plan: null, expiresAt: null });
    });

    it('restores null for an account that owns nothing', async () => {
      expect(await billing.restore()).toBeNull();
    });

    it.each(PLAN_IDS)('resolves a %s purchase with the current entitlement', async (planId) => {
      const result = await billing.purchase(planId);

      const entitlement = await billing.getEntitlement();
      expect(result).toEqual({ status: 'purchased', entitlement });
      expect(v.parse(storeEntitlementSchema, entitlement)).toMatchObject({
        isPro: true,
        plan: planId,
      });
    });

    it('gives a subscription an expiry in the future', async () => {
      await harness.grantPlan('monthly');

      const { expiresAt } = await billing.getEntitlement();

      expect(Date.parse(String(expiresAt))).toBeGreaterThan(Date.now());
    });

    it('restores a lifetime purchase from another device, with no expiry', async () => {
      await harness.grantPlan('lifetime');

      expect(await billing.restore()).toEqual({ isPro: true, plan: 'lifetime', expiresAt: null });
    });

    it('neither reports nor restores an expired subscription', async () => {
      await harness.grantPlan('weekly');
      await harness.expireSubscription();

      expect(await billing.getEntitlement()).toMatchObject({ isPro: false });
      expect(await billing.restore()).toBeNull();
    });

    it.each(['cancelNextPurchase', 'refuseNextPurchase'] as const)(
      'resolves as cancelled and grants nothing after %s',
      async (control) => {
        harness[control]();

        expect(await billing.purchase('yearly')).toEqual({ status: 'cancelled' });
        expect(await billing.getEntitlement()).toMatchObject({ isPro: false });
      },
    );

    it('notifies listeners of its own purchase', async () => {
      const listener = jest.fn();
      billing.onEntitlementChange(listener);

      await billing.purchase('yearly');

      expect(listener).toHaveBeenLastCalledWith(await billing.getEntitlement());
    });

    it('notifies listeners of a change made outside the app', async () => {
      const listener = jest.fn();
      billing.onEntitlementChange(listener);

      await harness.grantPlan('monthly');

      expect(listener).toHaveBeenLastCalledWith(expect.objectContaining({ plan: 'monthly' }));
    });

    it('does not notify a listener that has unsubscribed', async () => {
      const listener = jest.fn();
      const unsubscribe = billing.onEntitlementChange(listener);
      unsubscribe();

      await harness.grantPlan('monthly');

      expect(listener).not.toHaveBeenCalled();
    });

    it.each(['getProducts', 'restore', 'getEntitlement'] as const)(
      'rejects %s while the store is unreachable',
      async (method) => {
        harness.disconnectStore();

        await expect(billing[method]()).rejects.toBeDefined();
      },
    );

    it('rejects a purchase, or resolves it as unavailable, while the store is unreachable', async () => {
      harness.disconnectStore();

      const result = await billing.purchase('yearly').catch(() => ({ status: 'unavailable' }));

      expect(result).toEqual({ status: 'unavailable' });
    });
  });
}
