import { memo } from 'react';

import type { RunEnvironment } from '../../domain/run';
import { RowGroup } from '../../ui/RowGroup';
import { SectionLabel } from '../../ui/SectionLabel';
import { ValueRow } from '../../ui/ValueRow';
import { describeSnapshot } from '../results/snapshotWording';

type Props = RunEnvironment;

export const SnapshotSection = memo(function SnapshotSection({ snapshot, connectivity }: Props) {
  return (
    <>
      <SectionLabel>Phone at the time</SectionLabel>
      <RowGroup>
        {describeSnapshot({ snapshot, connectivity }).map((fact) => (
          <ValueRow key={fact.label} {...fact} />
        ))}
      </RowGroup>
    </>
  );
});
