import pTimeout from 'p-timeout';
import * as v from 'valibot';

import {
  createEntitlement,
  getProStatus,
  storeEntitlementSchema,
  type PlanId,
  type StoreEntitlement,
} from '../../domain/entitlement';
import type { Product } from '../../services/billingService';
import { MS_PER_SECOND } from '../../utils/dates';
import type { AppThunk } from '../createStore';
import { invalidatePendingChecks, selectIsPro } from './accessSlice';
import { refreshAccess, saveEntitlement } from './accessThunks';

const STORE_TIMEOUT_MS = 10 * MS_PER_SECOND;

/** `unconfirmed`: the store reported a purchase that is invalid or, by the device clock, expired. */
export type BillingOutcome = 'unlocked' | 'unconfirmed' | 'cancelled' | 'not_found' | 'unavailable';

async function callStore<Value>(request: () => Promise<Value>): Promise<Value | 'unavailable'> {
  try {
    return await pTimeout(request(), { milliseconds: STORE_TIMEOUT_MS });
  } catch {
    return 'unavailable';
  }
}

/** Replaces the cached entitlement with `answer`, unless `answer` is invalid. */
export function cacheStoreAnswer(answer: StoreEntitlement): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const result = v.safeParse(storeEntitlementSchema, answer);
    if (!result.success) return;
    const nowMs = clock.getEpochMs();
    dispatch(invalidatePendingChecks());
    dispatch(saveEntitlement(createEntitlement(result.output, nowMs), nowMs));
  };
}

export function checkEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    dispatch(invalidatePendingChecks());
    const { revision } = getState().access;
    const answer = await callStore(() => billing.getEntitlement());
    const isStale = getState().access.revision !== revision;
    if (answer !== 'unavailable' && !isStale) dispatch(cacheStoreAnswer(answer));
  };
}

/** Like refreshAccess, but asks the store before a subscription lapses: it may have renewed. */
export function revalidateAccess(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const status = getProStatus(getState().access.entitlement, clock.getEpochMs());
    if (status === 'expired' || status === 'unverified') await dispatch(checkEntitlement());
    dispatch(refreshAccess());
  };
}

export function fetchProducts(): AppThunk<Promise<Product[] | 'unavailable'>> {
  return (_dispatch, _getState, { billing }) => callStore(() => billing.getProducts());
}

function unlockPro(answer: StoreEntitlement): AppThunk<BillingOutcome> {
  return (dispatch, getState) => {
    dispatch(cacheStoreAnswer(answer));
    return selectIsPro(getState()) ? 'unlocked' : 'unconfirmed';
  };
}

export function purchasePlan(planId: PlanId): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await callStore(() => billing.purchase(planId));
    if (result === 'unavailable') return result;
    return result.status === 'purchased' ? dispatch(unlockPro(result.entitlement)) : result.status;
  };
}

export function restorePurchases(): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const answer = await callStore(() => billing.restore());
    if (answer === 'unavailable') return answer;
    return answer?.isPro ? dispatch(unlockPro(answer)) : 'not_found';
  };
}
