import { StyleSheet, View } from 'react-native';

import type { PlanId } from '../../domain/entitlement';
import { radius, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { SplitRow } from '../../ui/SplitRow';
import { Touchable } from '../../ui/Touchable';
import { PLAN_NAMES } from '../pro/proWording';
import { UNAVAILABLE } from '../results/deviceWording';
import { describeRenewal } from './paywallWording';

type Props = {
  planId: PlanId;
  price: string | null;
  isLoading: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
};

export function PlanOption({ planId, price, isLoading, isSelected, isDisabled, onSelect }: Props) {
  const styles = useStyles();
  const priceLabel = price ?? (isLoading ? 'Loading price' : 'Price unavailable');
  return (
    <Touchable
      role="radio"
      aria-label={`${PLAN_NAMES[planId]}, ${priceLabel}, ${describeRenewal(planId)}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={isSelected ? 'accent' : 'neutral'}
      />
      <SplitRow style={styles.content}>
        <View style={styles.text}>
          <AppText variant="strong">{PLAN_NAMES[planId]}</AppText>
          <AppText variant="caption" tone="neutral">
            {describeRenewal(planId)}
          </AppText>
        </View>
        {isLoading && <View style={styles.pricePlaceholder} />}
        {!isLoading && price === null && (
          <AppText variant="caption" tone="neutral">
            {UNAVAILABLE}
          </AppText>
        )}
        {price !== null && (
          <AppText variant="strong" style={styles.text}>
            {price}
          </AppText>
        )}
      </SplitRow>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    selected: { borderColor: palette.accent.text, backgroundColor: palette.accent.tint },
    content: { flex: 1, paddingRight: spacing.xs },
    text: { flexShrink: 1 },
    pricePlaceholder: {
      width: 52,
      height: spacing.lg,
      borderRadius: radius.pill,
      backgroundColor: palette.neutral.tint,
    },
  }),
);
