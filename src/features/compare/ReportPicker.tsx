import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import type { ReportSummary } from '../../domain/reportSummary';
import { spacing } from '../../theme/tokens';
import { Sheet } from '../../ui/Sheet';
import { MonthHeading } from '../reports/MonthHeading';
import { ReportCard } from '../reports/ReportCard';

const INITIAL_ROW_COUNT = 7;
const RENDERED_SCREEN_COUNT = 5;

type Props = {
  summaries: ReportSummary[];
  selectedId: string | null;
  onSelect: (reportId: string) => void;
  onClose: () => void;
};

export function ReportPicker({ summaries, selectedId, onSelect, onClose }: Props) {
  function renderRow({ item, index }: ListRenderItemInfo<ReportSummary>) {
    return (
      <View style={styles.row}>
        <MonthHeading time={item} previousTime={summaries[index - 1]} />
        <ReportCard
          summary={item}
          isSelected={item.id === selectedId}
          onPress={() => onSelect(item.id)}
        />
      </View>
    );
  }

  return (
    <Sheet title="Compare with" isScrollable={false} onClose={onClose}>
      <FlatList
        data={summaries}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDERED_SCREEN_COUNT}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
