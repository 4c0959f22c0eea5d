import { HistoryView } from '../features/history/HistoryView';
import type { StackScreenProps } from '../navigation/types';

type Props = StackScreenProps<'TestHistory'>;

export function TestHistoryScreen({ route }: Props) {
  return <HistoryView testId={route.params.testId} />;
}
