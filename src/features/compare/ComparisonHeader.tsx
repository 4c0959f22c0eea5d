import { StyleSheet, View } from 'react-native';

import type { Comparison } from '../../domain/comparison';
import type { Report } from '../../domain/report';
import { MAX_ROW_TITLE_SCALE, spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { formatDateTime } from '../results/reportWording';
import { ResultRing } from '../results/ResultRing';

const RING_SIZE = 88;
const ARROW_SIZE = 22;
const MAX_TITLE_LINE_COUNT = 3;

type SideProps = { report: Report; onChange?: () => void };

function ReportSide({ report, onChange }: SideProps) {
  const content = (
    <>
      <ResultRing report={report} size={RING_SIZE} hasCaption={false} />
      <AppText
        variant="bodyStrong"
        isCentered
        maxFontSizeMultiplier={MAX_ROW_TITLE_SCALE}
        numberOfLines={MAX_TITLE_LINE_COUNT}
        style={styles.title}
      >
        {report.title}
      </AppText>
      <AppText
        variant="caption"
        tone="neutral"
        isCentered
        maxFontSizeMultiplier={MAX_ROW_TITLE_SCALE}
      >
        {formatDateTime(report)}
      </AppText>
    </>
  );
  if (!onChange) {
    return (
      <View accessible style={styles.side}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${report.title}, ${formatDateTime(report)}, change report`}
      onPress={onChange}
      style={styles.side}
    >
      {content}
      <AppText variant="bodyStrong" tone="accent" maxFontSizeMultiplier={MAX_ROW_TITLE_SCALE}>
        Change
      </AppText>
    </Touchable>
  );
}

type Props = { comparison: Comparison; changeableId: string; onChange: () => void };

export function ComparisonHeader({ comparison, changeableId, onChange }: Props) {
  const renderSide = (report: Report) => (
    <ReportSide report={report} onChange={report.id === changeableId ? onChange : undefined} />
  );
  return (
    <Card style={styles.card}>
      {renderSide(comparison.earlier)}
      <View style={styles.arrow}>
        <Icon name="arrow-forward" size={ARROW_SIZE} />
      </View>
      {renderSide(comparison.later)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.sm },
  side: { flex: 1, alignItems: 'center', gap: 2 },
  title: { alignSelf: 'stretch', marginTop: spacing.xs },
  arrow: { marginTop: (RING_SIZE - ARROW_SIZE) / 2 },
});
