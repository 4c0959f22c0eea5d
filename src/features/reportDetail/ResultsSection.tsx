import { memo } from 'react';

import type { Report } from '../../domain/report';
import type { TestId } from '../../domain/testDefinitions';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { RowGroup } from '../../ui/RowGroup';
import { SectionLabel } from '../../ui/SectionLabel';
import { describeResults } from '../results/resultWording';
import { ResultRow } from './ResultRow';

type Props = Pick<Report, 'plannedTestIds' | 'results'> & { onEditNote: (testId: TestId) => void };

export const ResultsSection = memo(function ResultsSection({
  plannedTestIds,
  results,
  onEditNote,
}: Props) {
  const openScreen = useOpenScreen();
  return (
    <>
      <SectionLabel>Results</SectionLabel>
      <RowGroup>
        {describeResults({ plannedTestIds, results }).map((description) => (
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
});
