import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import type { ReportSummary } from '../../domain/reportSummary';
import { spacing } from '../../theme/tokens';
import { MonthHeading } from './MonthHeading';
import { ReportCard } from './ReportCard';

const INITIAL_ROW_COUNT = 7;
const RENDERED_SCREEN_COUNT = 5;

type Props = {
  summaries: ReportSummary[];
  selectedId?: string | null;
  onSelect: (summary: ReportSummary) => void;
};

/** The content of a Sheet in which the user chooses a report. */
export function ReportPickerList({ summaries, selectedId, onSelect }: Props) {
  function renderRow({ item, index }: ListRenderItemInfo<ReportSummary>) {
    return (
      <View style={styles.row}>
        <MonthHeading time={item} previousTime={summaries[index - 1]} />
        <ReportCard
          summary={item}
          isSelected={item.id === selectedId}
          onPress={() => onSelect(item)}
        />
      </View>
    );
  }

  return (
    <FlatList
      data={summaries}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
