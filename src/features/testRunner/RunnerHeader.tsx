import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getStatusByTestId } from '../../domain/report';
import type { Run } from '../../domain/run';
import { TEST_DEFINITIONS, type TestId } from '../../domain/testDefinitions';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { GlyphButton } from '../../ui/GlyphButton';
import { SegmentBar } from '../../ui/SegmentBar';
import { STATUS_PILLS } from '../results/resultAppearance';

// Any larger, and the title and the position would not fit on one line of a narrow phone.
const MAX_TEXT_SCALE = 1.5;

type Props = { run: Run; testId: TestId; isShowingResult: boolean; onClose: () => void };

export function RunnerHeader({ run, testId, isShowingResult, onClose }: Props) {
  const insets = useSafeAreaInsets();
  const { plannedTestIds } = run;
  const hasSeveralTests = plannedTestIds.length > 1;
  const statusByTestId = getStatusByTestId(run.results);
  const tones = plannedTestIds.map((plannedId) => {
    if (plannedId === testId && !isShowingResult) return 'accent';
    const status = statusByTestId[plannedId];
    return status ? STATUS_PILLS[status].tone : null;
  });

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        <View style={[styles.side, styles.closeSide]}>
          <GlyphButton icon="close" label="Close" onPress={onClose} />
        </View>
        <AppText role="heading" variant="strong" isCentered maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {TEST_DEFINITIONS[testId].title}
        </AppText>
        <View style={styles.side}>
          {hasSeveralTests && (
            <AppText
              variant="caption"
              tone="neutral"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              style={styles.position}
            >
              {plannedTestIds.indexOf(testId) + 1} of {plannedTestIds.length}
            </AppText>
          )}
        </View>
      </View>
      {hasSeveralTests && <SegmentBar tones={tones} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  bar: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, minWidth: sizes.touchTarget },
  closeSide: { alignItems: 'flex-start', left: -spacing.md },
  position: { textAlign: 'right' },
});
