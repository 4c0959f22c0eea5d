import type { Report } from '../../domain/report';
import { RowGroup } from '../../ui/RowGroup';
import { SectionLabel } from '../../ui/SectionLabel';
import { ValueRow } from '../../ui/ValueRow';
import { describeSnapshot } from '../results/snapshotWording';

type Props = { report: Report };

export function SnapshotSection({ report }: Props) {
  return (
    <>
      <SectionLabel>Phone at the time</SectionLabel>
      <RowGroup>
        {describeSnapshot(report).map((fact) => (
          <ValueRow key={fact.label} {...fact} />
        ))}
      </RowGroup>
    </>
  );
}
