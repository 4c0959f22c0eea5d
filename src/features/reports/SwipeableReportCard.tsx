import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { ReportSummary } from '../../domain/reportSummary';
import type { StackNavigation } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { deleteReport } from '../../store/reports/deleteThunks';
import { radius, spacing } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { ReportCard } from './ReportCard';
import { REVEAL_WIDTH, useSwipeToDelete } from './useSwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

type Props = {
  summary: ReportSummary;
  isOpen: boolean;
  onOpenIdChange: (reportId: string | null) => void;
};

export const SwipeableReportCard = memo(function SwipeableReportCard({
  summary,
  isOpen,
  onOpenIdChange,
}: Props) {
  const styles = useStyles();
  const { onAccent } = usePalette();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<StackNavigation>();
  const { gesture, translateX, isMoving } = useSwipeToDelete({
    gestureTestId: `swipe-${summary.id}`,
    isOpen,
    onOpenChange: (shouldOpen) => onOpenIdChange(shouldOpen ? summary.id : null),
    onDelete: handleDelete,
  });

  function handleDelete() {
    onOpenIdChange(null);
    dispatch(deleteReport(summary.id));
  }

  function handlePress() {
    // The release of a drag is not a press.
    if (isMoving) return;
    onOpenIdChange(null);
    if (!isOpen) navigation.navigate('ReportDetail', { reportId: summary.id });
  }

  return (
    <View>
      {(isOpen || isMoving) && (
        <Touchable aria-label="Delete" onPress={handleDelete} style={styles.deleteButton}>
          <Icon name="trash" size={22} color={onAccent} />
          <AppText variant="badge" style={{ color: onAccent }}>
            Delete
          </AppText>
        </Touchable>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.card, { transform: [{ translateX }] }]}>
          <ReportCard
            summary={summary}
            onPress={handlePress}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === 'delete') handleDelete();
            }}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    // Opaque, so that the button does not show through a pressed card.
    card: { borderRadius: radius.card, backgroundColor: palette.background },
    deleteButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      width: REVEAL_WIDTH - spacing.sm,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: radius.card,
      backgroundColor: palette.danger.text,
    },
  }),
);
