import { useFocusEffect } from '@react-navigation/native';

import { useServices } from '../../services/ServicesContext';
import { selectEntitlement } from '../../store/access/accessSlice';
import { useAppSelector } from '../../store/hooks';
import { RowGroup } from '../../ui/RowGroup';
import { BillingNotice } from '../pro/BillingNotice';
import { STORE_NAMES } from '../pro/proWording';
import { useBillingAction } from '../pro/useBillingAction';
import { ActionRow } from './ActionRow';
import { FailureNotice } from './FailureNotice';
import { useFailureState } from './useFailureState';

export function PurchaseSection() {
  const { system } = useServices();
  const isLifetime = useAppSelector((state) => selectEntitlement(state)?.plan === 'lifetime');
  const { status, startRestore, clearOutcome } = useBillingAction();
  const [hasOpenFailed, trackOpen] = useFailureState();
  const isRestoring = status === 'restoring';

  // A tab stays mounted, and "No purchases found" is wrong after a purchase on the Paywall.
  useFocusEffect(clearOutcome);

  return (
    <>
      <RowGroup>
        {!isLifetime && (
          <ActionRow
            icon="card-outline"
            label="Manage subscription"
            trailingIcon="open-outline"
            onPress={() => trackOpen(system.openSubscriptionSettings())}
          />
        )}
        <ActionRow
          icon="refresh-outline"
          label={isRestoring ? 'Restoring…' : 'Restore purchases'}
          isBusy={isRestoring}
          onPress={startRestore}
        />
      </RowGroup>
      <BillingNotice status={status} />
      {hasOpenFailed && (
        <FailureNotice
          title="Could not open your subscriptions"
          body={`Open ${STORE_NAMES[system.platform]} and look under your account.`}
        />
      )}
    </>
  );
}
