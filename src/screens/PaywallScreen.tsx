import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeReason } from '../features/paywall/paywallWording';
import { ProOffer } from '../features/paywall/ProOffer';
import { UnlockConfirmation } from '../features/paywall/UnlockConfirmation';
import type { StackScreenProps } from '../navigation/types';
import { selectIsPro } from '../store/access/accessSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { startRun } from '../store/run/runThunks';
import { spacing } from '../theme/tokens';
import { createStyleHook } from '../theme/usePalette';
import { GlyphButton } from '../ui/GlyphButton';

export function PaywallScreen({ navigation, route }: StackScreenProps<'Paywall'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  // The screen follows the entitlement, not the Buy call, so a late purchase continues as well.
  const isPro = useAppSelector(selectIsPro);

  function handleClose() {
    // The second tap of a double tap would close the screen underneath.
    if (navigation.isFocused()) navigation.goBack();
  }

  function handleContinue() {
    const { runRequest } = route.params;
    const hasStartedRun = runRequest !== undefined && dispatch(startRun(runRequest)) === null;
    if (hasStartedRun) navigation.replace('TestRunner');
    else navigation.goBack();
  }

  return (
    <View
      collapsable={false}
      onAccessibilityEscape={handleClose}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <View style={styles.header}>
        <GlyphButton icon="close" label="Close" onPress={handleClose} />
      </View>
      {isPro ? (
        <UnlockConfirmation onDone={handleContinue} />
      ) : (
        <ProOffer
          reasonText={describeReason(route.params)}
          onOpenTopic={(topic) => navigation.navigate('Information', { topic })}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    header: { alignItems: 'flex-end', paddingHorizontal: spacing.sm },
  }),
);
