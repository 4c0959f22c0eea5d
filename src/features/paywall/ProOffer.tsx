import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PLAN_IDS, type PlanId } from '../../domain/entitlement';
import { useLifecycleChange } from '../../hooks/useLifecycleChange';
import { spacing } from '../../theme/tokens';
import { Page } from '../../ui/Page';
import { ProPausedNotice } from '../pro/ProPausedNotice';
import { useBillingAction } from '../pro/useBillingAction';
import { OfferSummary } from './OfferSummary';
import { describeBillingTerms } from './paywallWording';
import { PlanOption } from './PlanOption';
import { PurchaseActions } from './PurchaseActions';
import { useProducts } from './useProducts';

// With larger text, a fixed footer would leave no room for the plans on a small phone.
const MAX_FIXED_FOOTER_FONT_SCALE = 1.4;

type Props = {
  reasonText: string;
  onOpenTopic: (topic: 'terms' | 'privacy') => void;
};

export function ProOffer({ reasonText, onOpenTopic }: Props) {
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const { products, isLoading, hasLoadFailed, retryLoad } = useProducts();
  const { status, startPurchase, startRestore, clearOutcome } = useBillingAction();
  const isFooterFixed = useWindowDimensions().fontScale <= MAX_FIXED_FOOTER_FONT_SCALE;

  useLifecycleChange((state) => {
    // The user may have gone online meanwhile, which makes the previous outcome obsolete.
    if (state === 'active' && hasLoadFailed) {
      clearOutcome();
      retryLoad();
    }
  });

  const findPrice = (planId: PlanId) =>
    products.find((product) => product.planId === planId)?.price ?? null;
  const selectedPrice = findPrice(selectedPlanId);

  function handleBuy() {
    retryLoad();
    startPurchase(selectedPlanId);
  }

  const actions = (
    <PurchaseActions
      status={status === 'idle' && hasLoadFailed ? 'unavailable' : status}
      billingTerms={selectedPrice && describeBillingTerms(selectedPlanId, selectedPrice)}
      isLoadingPrices={isLoading}
      onBuy={handleBuy}
      onRestore={startRestore}
      onOpenTopic={onOpenTopic}
    />
  );

  return (
    <Page footer={isFooterFixed && actions}>
      <OfferSummary reasonText={reasonText} />
      <ProPausedNotice />
      <View role="radiogroup" aria-label="Plans" style={styles.plans}>
        {PLAN_IDS.map((planId) => (
          <PlanOption
            key={planId}
            planId={planId}
            price={findPrice(planId)}
            isLoading={isLoading}
            isSelected={planId === selectedPlanId}
            isDisabled={status === 'purchasing'}
            onSelect={() => setSelectedPlanId(planId)}
          />
        ))}
      </View>
      {!isFooterFixed && actions}
    </Page>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
});
