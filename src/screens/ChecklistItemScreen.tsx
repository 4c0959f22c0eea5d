import type { ChecklistItemId } from '../domain/checklist';
import { ChecklistStep } from '../features/checklist/ChecklistStep';
import { ReportLoader } from '../features/reports/ReportLoader';
import type { StackScreenProps } from '../navigation/types';

type Props = StackScreenProps<'ChecklistItem'>;

export function ChecklistItemScreen({ navigation, route }: Props) {
  const { reportId, itemId } = route.params;

  function handleNext(nextItemId: ChecklistItemId | undefined) {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) return;
    if (nextItemId) navigation.setParams({ itemId: nextItemId });
    else navigation.goBack();
  }

  return (
    <ReportLoader reportId={reportId}>
      {(report) => <ChecklistStep report={report} itemId={itemId} onNext={handleNext} />}
    </ReportLoader>
  );
}
