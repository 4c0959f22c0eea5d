import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { EvidenceFigureView } from '../results/EvidenceFigureView';
import type { ResultDescription } from '../results/resultWording';

// Below this width the text moves under the figure.
const MIN_TEXT_WIDTH = 100;

type Props = { description: ResultDescription };

export function ResultEvidence({ description: { figure, evidenceLines } }: Props) {
  if (!figure && evidenceLines.length === 0) return null;
  return (
    <View style={[styles.evidence, figure && styles.withFigure]}>
      {figure && <EvidenceFigureView figure={figure} />}
      <View style={styles.text}>
        {evidenceLines.map((line) => (
          <AppText key={line} variant="caption">
            {line}
          </AppText>
        ))}
        {figure?.legend && (
          <AppText variant="caption" tone="neutral">
            {figure.legend}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  evidence: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  withFigure: { marginTop: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
});
