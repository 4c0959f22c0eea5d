import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PLAN_IDS, type PlanId } from '../../domain/entitlement';
import { useLifecycleChange } from '../../hooks/useLifecycleChange';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Page } from '../../ui/Page';
import { ProPausedNotice } from '../pro/ProPausedNotice';
import { useBillingAction } from '../pro/useBillingAction';
import { BenefitList } from './BenefitList';
import { describeBillingTerms } from './paywallWording';
import { PlanOption } from './PlanOption';
import { PurchaseActions } from './PurchaseActions';
import { useProducts } from './useProducts';

// With larger text, a fixed footer would leave no room for the plans on a small phone.
const MAX_FIXED_FOOTER_FONT_SCALE = 1.4;
// In a shorter window the benefits would push the selected plan out of view, so they follow it.
const MIN_REGULAR_WINDOW_HEIGHT = 660;

type Props = {
  reasonText: string;
  onOpenTopic: (topic: 'terms' | 'privacy') => void;
};

export function ProOffer({ reasonText, onOpenTopic }: Props) {
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const { products, isLoading, hasLoadFailed, retryLoad } = useProducts();
  const { status, startPurchase, startRestore, clearOutcome } = useBillingAction();
  const { fontScale, height } = useWindowDimensions();
  const isFooterFixed = fontScale <= MAX_FIXED_FOOTER_FONT_SCALE;
  const isCompact = isFooterFixed && height < MIN_REGULAR_WINDOW_HEIGHT;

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
      <View style={styles.headline}>
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
          Check everything with Pro
        </AppText>
        <AppText tone="neutral">{reasonText}</AppText>
      </View>
      <ProPausedNotice />
      {!isCompact && <BenefitList />}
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
      {isCompact && <BenefitList />}
      {!isFooterFixed && actions}
    </Page>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  plans: { gap: spacing.sm },
});
