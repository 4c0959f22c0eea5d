import type { Report } from '../../domain/report';
import type { TestId } from '../../domain/testDefinitions';
import { RowGroup } from '../../ui/RowGroup';
import { SectionLabel } from '../../ui/SectionLabel';
import { describeResults } from '../results/resultWording';
import { ResultRow } from './ResultRow';

type Props = { report: Report; onEditNote: (testId: TestId) => void };

export function ResultsSection({ report, onEditNote }: Props) {
  return (
    <>
      <SectionLabel>Results</SectionLabel>
      <RowGroup>
        {describeResults(report).map((description) => (
          <ResultRow
            key={description.testId}
            description={description}
            onEditNote={() => onEditNote(description.testId)}
          />
        ))}
      </RowGroup>
    </>
  );
}
