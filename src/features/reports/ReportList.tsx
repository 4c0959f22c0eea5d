import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import type { ReportSummary } from '../../domain/reportSummary';
import { spacing } from '../../theme/tokens';
import { MonthHeading } from './MonthHeading';
import { ReportListHeader } from './ReportListHeader';
import { SwipeableReportCard } from './SwipeableReportCard';

const INITIAL_ROW_COUNT = 7;
const RENDERED_SCREEN_COUNT = 7;
// Lets the last card scroll clear of an undo toast.
const TOAST_CLEARANCE = 84;

type Props = { summaries: ReportSummary[]; emptyView: ReactNode };

export function ReportList({ summaries, emptyView }: Props) {
  const listRef = useRef<FlatList<ReportSummary>>(null);
  const [openId, setOpenId] = useState<string | null>(null);
  useScrollToTop(listRef);

  function renderRow({ item, index }: ListRenderItemInfo<ReportSummary>) {
    return (
      <View style={styles.row}>
        <MonthHeading time={item} previousTime={summaries[index - 1]} />
        <SwipeableReportCard
          summary={item}
          isOpen={item.id === openId}
          onOpenIdChange={setOpenId}
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={summaries}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      onScrollBeginDrag={() => setOpenId(null)}
      ListHeaderComponent={<ReportListHeader />}
      ListEmptyComponent={<View style={styles.emptyView}>{emptyView}</View>}
      contentContainerStyle={summaries.length > 0 ? styles.content : styles.emptyContent}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingBottom: TOAST_CLEARANCE },
  emptyContent: { flexGrow: 1, paddingTop: spacing.sm },
  emptyView: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  row: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
