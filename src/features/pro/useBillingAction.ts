import { useCallback, useRef, useState } from 'react';

import type { PlanId } from '../../domain/entitlement';
import {
  purchasePlan,
  restorePurchases,
  type BillingOutcome,
} from '../../store/access/billingThunks';
import type { AppThunk } from '../../store/createStore';
import { useAppDispatch } from '../../store/hooks';

type PendingStatus = 'purchasing' | 'restoring';

export type BillingStatus = 'idle' | PendingStatus | BillingOutcome;

/** Runs one purchase or restore at a time, and keeps the outcome of the latest. */
export function useBillingAction() {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<BillingStatus>('idle');
  // The second tap of a double tap can arrive before the button has rendered as disabled.
  const isPendingRef = useRef(false);

  async function runAction(pendingStatus: PendingStatus, thunk: AppThunk<Promise<BillingOutcome>>) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setStatus(pendingStatus);
    setStatus(await dispatch(thunk));
    isPendingRef.current = false;
  }

  const clearOutcome = useCallback(() => {
    if (!isPendingRef.current) setStatus('idle');
  }, []);

  return {
    status,
    startPurchase: (planId: PlanId) => void runAction('purchasing', purchasePlan(planId)),
    startRestore: () => void runAction('restoring', restorePurchases()),
    clearOutcome,
  };
}
