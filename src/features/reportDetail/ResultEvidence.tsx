import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import { EvidenceFigureView } from '../results/EvidenceFigureView';
import type { ResultDescription } from '../results/resultWording';

// Below this width the text moves under the figure.
const MIN_TEXT_WIDTH = 140;

type Props = { description: ResultDescription };

export function ResultEvidence({ description: { figure, evidenceLines, note } }: Props) {
  const styles = useStyles();
  if (!figure && evidenceLines.length === 0 && !note) return null;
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
        {note !== null && note !== '' && (
          <View style={styles.note}>
            <AppText variant="caption">{note}</AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    evidence: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
      rowGap: spacing.xs,
    },
    withFigure: { marginTop: spacing.xs },
    text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
    note: {
      marginTop: spacing.xs,
      paddingLeft: spacing.sm,
      borderLeftWidth: 2,
      borderLeftColor: palette.accent.border,
    },
  }),
);
