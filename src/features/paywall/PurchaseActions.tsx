import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { TextButton } from '../../ui/TextButton';
import { BillingNotice } from '../pro/BillingNotice';
import type { BillingStatus } from '../pro/useBillingAction';

type Props = {
  status: BillingStatus;
  billingTerms: string | null;
  isLoadingPrices: boolean;
  onBuy: () => void;
  onRestore: () => void;
  onOpenTopic: (topic: 'terms' | 'privacy') => void;
};

export function PurchaseActions({
  status,
  billingTerms,
  isLoadingPrices,
  onBuy,
  onRestore,
  onOpenTopic,
}: Props) {
  const isRestoring = status === 'restoring';
  const isPending = isRestoring || status === 'purchasing';
  const caption = isLoadingPrices ? 'Loading prices…' : billingTerms;
  return (
    <View style={styles.actions}>
      <BillingNotice status={status} />
      {caption !== null && (
        <AppText variant="caption" tone="neutral" isCentered>
          {caption}
        </AppText>
      )}
      <Button label="Buy" isBusy={isPending || isLoadingPrices} onPress={onBuy} />
      <View style={styles.links}>
        <TextButton
          label={isRestoring ? 'Restoring…' : 'Restore purchases'}
          isDisabled={isPending}
          onPress={onRestore}
        />
        <TextButton label="Terms" tone="neutral" onPress={() => onOpenTopic('terms')} />
        <TextButton label="Privacy" tone="neutral" onPress={() => onOpenTopic('privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.xs,
  },
});
