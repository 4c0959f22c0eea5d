import type { StatusByTestId } from '../../domain/report';
import { SegmentBar } from '../../ui/SegmentBar';
import { getSegmentTones } from './resultAppearance';

type Props = { statusByTestId: StatusByTestId };

export function ResultStrip({ statusByTestId }: Props) {
  return <SegmentBar tones={getSegmentTones(statusByTestId)} />;
}
