import { TEST_DEFINITIONS, type TestId } from '../../domain/testDefinitions';
import { selectIsPro, selectNowMs } from '../../store/access/accessSlice';
import { useAppSelector } from '../../store/hooks';
import { selectSummaries } from '../../store/reports/reportSelectors';
import { IconTile } from '../../ui/IconTile';
import { ItemRow } from '../../ui/ItemRow';
import { Pill } from '../../ui/Pill';
import { formatRecentDate } from '../../utils/dates';
import { STATUS_PILLS, TEST_ICONS } from '../results/resultAppearance';

type Props = { testId: TestId; onPress: () => void };

export function TestRow({ testId, onPress }: Props) {
  const { title, proOnly } = TEST_DEFINITIONS[testId];
  const isLocked = !useAppSelector(selectIsPro) && proOnly;
  const nowMs = useAppSelector(selectNowMs);
  const summaries = useAppSelector(selectSummaries);
  const lastSummary = summaries?.find(({ statusByTestId }) => statusByTestId[testId]);
  const lastStatus = lastSummary?.statusByTestId[testId];
  const statusPill = lastStatus && STATUS_PILLS[lastStatus];

  function getSubtitle(): string {
    if (!summaries) return 'Loading…';
    if (!lastSummary || !statusPill) return 'Not tested yet';
    const date = formatRecentDate(lastSummary, nowMs);
    return isLocked ? `${statusPill.label}, ${date}` : date;
  }

  return (
    <ItemRow
      title={title}
      subtitle={getSubtitle()}
      leading={<IconTile icon={TEST_ICONS[testId]} />}
      trailing={
        isLocked ? (
          <Pill label="Pro" tone="accent" icon="lock-closed" />
        ) : (
          statusPill && <Pill {...statusPill} />
        )
      }
      onPress={onPress}
    />
  );
}
