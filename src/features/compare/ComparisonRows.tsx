import { Fragment } from 'react';
import { View } from 'react-native';

import type { ComparisonOutcome, TestComparison } from '../../domain/comparison';
import { IconTile } from '../../ui/IconTile';
import { ItemRow } from '../../ui/ItemRow';
import { Notice } from '../../ui/Notice';
import { Pill } from '../../ui/Pill';
import { RowGroup } from '../../ui/RowGroup';
import { SectionLabel } from '../../ui/SectionLabel';
import { TEST_ICONS } from '../results/resultAppearance';
import { describeComparison } from './comparisonWording';

const CHANGED_OUTCOMES: ComparisonOutcome[] = ['now_failing', 'now_passing'];

const SECTIONS: { label: string; outcomes: ComparisonOutcome[] }[] = [
  { label: 'Changed', outcomes: CHANGED_OUTCOMES },
  { label: 'Failed both times', outcomes: ['still_failing'] },
  { label: 'Unchanged', outcomes: ['still_passing'] },
  { label: 'Not compared', outcomes: ['not_compared'] },
];

function ComparisonRow({ test }: { test: TestComparison }) {
  const { testId, title, pill, detail } = describeComparison(test);
  const tone = test.outcome === 'still_passing' ? 'neutral' : pill.tone;
  return (
    <View accessible aria-label={`${title}: ${pill.label}. ${detail}`}>
      <ItemRow
        title={title}
        subtitle={detail}
        leading={<IconTile icon={TEST_ICONS[testId]} tone={tone} />}
        trailing={test.outcome !== 'not_compared' && <Pill {...pill} />}
      />
    </View>
  );
}

type Props = { tests: TestComparison[] };

function NoChangeNotice({ tests }: Props) {
  return tests.every(({ outcome }) => outcome === 'not_compared') ? (
    <Notice
      icon="information-circle-outline"
      title="No tests in common"
      body="A test is compared only when it passed or failed in both reports."
    />
  ) : (
    <Notice
      icon="reorder-two-outline"
      title="No result changed"
      body="Every test that ran both times had the same result."
    />
  );
}

export function ComparisonRows({ tests }: Props) {
  const hasChange = tests.some(({ outcome }) => CHANGED_OUTCOMES.includes(outcome));
  return (
    <>
      {!hasChange && <NoChangeNotice tests={tests} />}
      {SECTIONS.map(({ label, outcomes }) => {
        const sectionTests = tests.filter(({ outcome }) => outcomes.includes(outcome));
        if (sectionTests.length === 0) return null;
        return (
          <Fragment key={label}>
            <SectionLabel>{label}</SectionLabel>
            <RowGroup>
              {sectionTests.map((test) => (
                <ComparisonRow key={test.testId} test={test} />
              ))}
            </RowGroup>
          </Fragment>
        );
      })}
    </>
  );
}
