import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createSingleTestRequest } from '../../domain/run';
import type { TestId } from '../../domain/testDefinitions';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Halo } from '../../ui/Halo';
import { Headline } from '../../ui/Headline';
import { IconTile } from '../../ui/IconTile';
import { Page } from '../../ui/Page';
import { SectionLabel } from '../../ui/SectionLabel';
import { formatCounts } from '../results/reportWording';
import { STATUS_PILLS, TEST_ICONS } from '../results/resultAppearance';
import { useStartRun } from '../testRunner/useStartRun';
import { HistoryChart } from './HistoryChart';
import { HistoryRow } from './HistoryRow';
import { useTestHistory } from './useTestHistory';

// As many as fit under the chart on a tall phone.
const INITIAL_ROW_COUNT = 5;
// In screen heights. The default of 2 would read pages that are far out of view.
const NEXT_PAGE_THRESHOLD = 0.3;

type Props = { testId: TestId };

export function HistoryView({ testId }: Props) {
  const startRun = useStartRun();
  const insets = useSafeAreaInsets();
  const openScreen = useOpenScreen();
  const { entries, counts, showNextPage } = useTestHistory(testId);
  const [latestEntry] = entries;
  const runButton = (
    <Button
      label={latestEntry ? 'Run again' : 'Run this test'}
      icon="play"
      onPress={() => startRun(createSingleTestRequest(testId))}
    />
  );

  if (!latestEntry) {
    return (
      <Page isCentered footer={runButton}>
        <Halo icon={TEST_ICONS[testId]} />
        <Headline title="No saved results" body="Each saved report with this test appears here." />
      </Page>
    );
  }

  const latestPill = STATUS_PILLS[latestEntry.status];
  const header = (
    <View style={styles.header}>
      <Card>
        <View accessible style={styles.summary}>
          <IconTile icon={TEST_ICONS[testId]} tone={latestPill.tone} />
          <View style={styles.summaryText}>
            <AppText variant="heading">{latestPill.label} last time</AppText>
            <AppText variant="caption" tone="neutral">
              {formatCounts(counts)}
            </AppText>
          </View>
        </View>
        <HistoryChart testId={testId} entries={entries} />
      </Card>
      <SectionLabel>Every result</SectionLabel>
    </View>
  );

  return (
    <>
      <FlatList
        data={entries}
        keyExtractor={({ summary }) => summary.id}
        renderItem={({ item }) => (
          <HistoryRow
            entry={item}
            onPress={() => openScreen('ReportDetail', { reportId: item.summary.id })}
          />
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        onEndReached={showNextPage}
        onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
      />
      <View style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}>
        {runButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  header: { gap: spacing.md, marginBottom: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryText: { flex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
