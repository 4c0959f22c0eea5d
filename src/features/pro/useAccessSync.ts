import { useEffect } from 'react';

import { useLifecycleChange } from '../../hooks/useLifecycleChange';
import { useServices } from '../../services/ServicesContext';
import { recordClockReading, refreshAccess } from '../../store/access/accessThunks';
import {
  cacheStoreAnswer,
  checkEntitlement,
  revalidateAccess,
} from '../../store/access/billingThunks';
import { useAppDispatch } from '../../store/hooks';
import { MS_PER_MINUTE } from '../../utils/dates';

function useStoreSync(): void {
  const { billing } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(recordClockReading());
    void dispatch(checkEntitlement());
    return billing.onEntitlementChange((answer) => dispatch(cacheStoreAnswer(answer)));
  }, [billing, dispatch]);

  useLifecycleChange((state) => {
    if (state === 'inactive') return;
    dispatch(recordClockReading());
    if (state === 'background') return;
    dispatch(refreshAccess());
    void dispatch(checkEntitlement());
  });
}

/**
 * Runs on every full minute, which includes midnight in every time zone. A single timer for the
 * next deadline would miss a change of clock or zone, and would overflow on a yearly plan.
 */
function useClockSync(): void {
  const { clock } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick() {
      timer = setTimeout(handleTick, MS_PER_MINUTE - (clock.getEpochMs() % MS_PER_MINUTE));
    }
    function handleTick() {
      void dispatch(revalidateAccess());
      scheduleTick();
    }
    scheduleTick();
    return () => clearTimeout(timer);
  }, [clock, dispatch]);
}

/** Keeps the entitlement and the daily quota current while the app runs. */
export function useAccessSync(): void {
  useStoreSync();
  useClockSync();
}
