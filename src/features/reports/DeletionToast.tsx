import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../store/hooks';
import { commitDeletion, deleteReport, undoDeletion } from '../../store/reports/deleteThunks';
import { removeDeletion, type Deletion } from '../../store/reports/reportsSlice';
import { radius, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import { TextButton } from '../../ui/TextButton';

const TOAST_DURATION_MS = 5000;

type Props = Deletion;

/** Offers Undo until it commits the deletion, or Retry after a commit that failed. */
export function DeletionToast({ reportId, title, status }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const hasFailed = status === 'failed';
  const message = hasFailed ? 'Could not delete' : 'Report deleted';
  useAnnouncement(`${message}: ${title}`);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (hasFailed) dispatch(removeDeletion(reportId));
      else void dispatch(commitDeletion(reportId));
    }, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, reportId, hasFailed]);

  return (
    <View style={styles.toast}>
      <View accessible style={styles.text}>
        <AppText>{message}</AppText>
        <AppText variant="caption" tone="neutral" numberOfLines={1}>
          {`“${title}”`}
        </AppText>
      </View>
      {hasFailed ? (
        <TextButton label="Retry" onPress={() => dispatch(deleteReport(reportId))} />
      ) : (
        <TextButton label="Undo" onPress={() => void dispatch(undoDeletion(reportId))} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      paddingVertical: spacing.sm,
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: palette.neutral.border,
      backgroundColor: palette.surfaceRaised,
      boxShadow: `0 6px 16px -6px ${palette.scrim}`,
    },
    text: { flex: 1 },
  }),
);
