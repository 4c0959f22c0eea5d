import { PLAN_IDS, type PlanId, type StoreEntitlement } from '../src/domain/entitlement';
import type { BillingService, PurchaseResult } from '../src/services/billingService';
import { MS_PER_DAY } from '../src/utils/dates';
import { createObservableState, type ObservableState } from './observableState';

export const STORE_BEHAVIORS = ['normal', 'unavailable', 'refusing', 'cancelling'] as const;

export const PRICES_BY_CURRENCY = {
  USD: { weekly: '$1.99', monthly: '$3.99', yearly: '$14.99', lifetime: '$29.99' },
  IDR: {
    weekly: 'Rp\u00a035.000,00',
    monthly: 'Rp\u00a069.000,00',
    yearly: 'Rp\u00a0249.000,00',
    lifetime: 'Rp\u00a01.499.000,00',
  },
} satisfies Record<string, Record<PlanId, string>>;

export type FakeStoreState = {
  /** What the store account owns. Changing it notifies the app, unless the store is unavailable. */
  entitlement: StoreEntitlement;
  /** `refusing` and `cancelling` affect purchases only. */
  behavior: (typeof STORE_BEHAVIORS)[number];
  /** How long every call takes. */
  latencyMs: number;
  currency: keyof typeof PRICES_BY_CURRENCY;
};

export type FakeBilling = BillingService & { state: ObservableState<FakeStoreState> };

const PERIOD_DAYS = { weekly: 7, monthly: 30, yearly: 365 };

export function createStoreEntitlement(plan: PlanId | null, nowMs: number): StoreEntitlement {
  if (plan === null || plan === 'lifetime') return { isPro: plan !== null, plan, expiresAt: null };
  const expiresAt = new Date(nowMs + PERIOD_DAYS[plan] * MS_PER_DAY).toISOString();
  return { isPro: true, plan, expiresAt };
}

export function createFakeBilling(getEpochMs: () => number): FakeBilling {
  const freeEntitlement = createStoreEntitlement(null, getEpochMs());
  const state = createObservableState<FakeStoreState>({
    entitlement: freeEntitlement,
    behavior: 'normal',
    latencyMs: 0,
    currency: 'USD',
  });

  function getActiveEntitlement(): StoreEntitlement | null {
    const { entitlement } = state.get();
    const { isPro, expiresAt } = entitlement;
    const hasExpired = expiresAt !== null && Date.parse(expiresAt) <= getEpochMs();
    return isPro && !hasExpired ? entitlement : null;
  }

  /** `value` is read before the delay, so a slow answer can be stale, as a real one can. */
  async function respond<Value>(value: Value): Promise<Value> {
    const { behavior, latencyMs } = state.get();
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (behavior === 'unavailable') throw new Error('unavailable');
    return value;
  }

  async function purchase(planId: PlanId): Promise<PurchaseResult> {
    const isAccepted = await respond(state.get().behavior === 'normal');
    if (!isAccepted) return { status: 'cancelled' };
    const entitlement = createStoreEntitlement(planId, getEpochMs());
    state.update({ entitlement });
    return { status: 'purchased', entitlement };
  }

  return {
    state,
    getProducts: () => {
      const prices = PRICES_BY_CURRENCY[state.get().currency];
      return respond(PLAN_IDS.map((planId) => ({ planId, price: prices[planId] })));
    },
    purchase,
    restore: () => respond(getActiveEntitlement()),
    getEntitlement: () => respond(getActiveEntitlement() ?? freeEntitlement),
    onEntitlementChange: (listener) =>
      state.watch('entitlement', () => {
        if (state.get().behavior === 'unavailable') return;
        listener(getActiveEntitlement() ?? freeEntitlement);
      }),
  };
}
