import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '../../store/hooks';
import { selectDeletions } from '../../store/reports/reportSelectors';
import { spacing } from '../../theme/tokens';
import { DeletionToast } from './DeletionToast';

type Props = {
  /** Height above the safe area that a tab bar or a screen's main button occupies. */
  bottomOffset: number;
};

/** Floats above every screen, with one toast per deletion. */
export function DeletionToasts({ bottomOffset }: Props) {
  const deletions = useAppSelector(selectDeletions);
  const bottom = useSafeAreaInsets().bottom + bottomOffset + spacing.md;
  return (
    <View style={[styles.stack, { bottom }]}>
      {deletions
        .filter(({ status }) => status !== 'committing')
        .map((deletion) => (
          <DeletionToast key={deletion.reportId} {...deletion} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
