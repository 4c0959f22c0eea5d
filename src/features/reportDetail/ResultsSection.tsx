import type { Report } from '../../domain/report';
import type { TestId } from '../../domain/testDefinitions';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { RowGroup } from '../../ui/RowGroup';
import { SectionLabel } from '../../ui/SectionLabel';
import { describeResults } from '../results/resultWording';
import { ResultRow } from './ResultRow';

type Props = { report: Report; onEditNote: (testId: TestId) => void };

export function ResultsSection({ report, onEditNote }: Props) {
  const openScreen = useOpenScreen();
  return (
    <>
      <SectionLabel>Results</SectionLabel>
      <RowGroup>
        {describeResults(report).map((description) => (
          <ResultRow
            key={description.testId}
            description={description}
            onOpenHistory={() => openScreen('TestHistory', { testId: description.testId })}
            onEditNote={() => onEditNote(description.testId)}
          />
        ))}
      </RowGroup>
    </>
  );
}
