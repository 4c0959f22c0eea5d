import type { PlanId, StoreEntitlement } from '../src/domain/entitlement';
import type { BillingService } from '../src/services/billingService';
import { MS_PER_DAY } from '../src/utils/dates';
import { createObservableState, type ObservableState } from './observableState';

export type FakeStoreState = {
  entitlement: StoreEntitlement;
  behavior: 'normal' | 'unavailable';
};

export type FakeBilling = BillingService & { state: ObservableState<FakeStoreState> };

const PERIOD_DAYS = { weekly: 7, monthly: 30, yearly: 365 };

export function createStoreEntitlement(plan: PlanId | null, nowMs: number): StoreEntitlement {
  if (plan === null || plan === 'lifetime') return { isPro: plan !== null, plan, expiresAt: null };
  const expiresAt = new Date(nowMs + PERIOD_DAYS[plan] * MS_PER_DAY).toISOString();
  return { isPro: true, plan, expiresAt };
}

export function createFakeBilling(getEpochMs: () => number): FakeBilling {
  const state = createObservableState<FakeStoreState>({
    entitlement: createStoreEntitlement(null, getEpochMs()),
    behavior: 'normal',
  });
  const respond = <Value>(value: Value) =>
    state.get().behavior === 'unavailable'
      ? Promise.reject(new Error('unavailable'))
      : Promise.resolve(value);
  return {
    state,
    getProducts: () => respond([]),
    purchase: () => respond({ status: 'cancelled' } as const),
    restore: () => respond(null),
    getEntitlement: () => respond(state.get().entitlement),
    onEntitlementChange: (listener) => state.watch('entitlement', listener),
  };
}
