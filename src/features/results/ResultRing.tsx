import { Path } from 'react-native-svg';

import { getStatusByTestId, type Report } from '../../domain/report';
import { usePalette } from '../../theme/usePalette';
import { RingFrame } from '../../ui/RingFrame';
import { getSegmentPath, RING_STROKE_WIDTH } from '../../utils/ringGeometry';
import { getSegmentTones } from './resultAppearance';

type Props = { report: Report; size: number; hasCaption?: boolean };

export function ResultRing({ report, size, hasCaption = true }: Props) {
  const palette = usePalette();
  const tones = getSegmentTones(getStatusByTestId(report.results));
  const plannedCount = report.plannedTestIds.length;
  return (
    <RingFrame
      size={size}
      value={`${report.passed}/${plannedCount}`}
      caption={hasCaption ? 'passed' : undefined}
      accessibilityLabel={`${report.passed} of ${plannedCount} passed`}
    >
      {tones.map((tone, index) => (
        <Path
          key={index}
          d={getSegmentPath(index, tones.length)}
          stroke={tone ? palette[tone].fill : palette.border}
          strokeWidth={RING_STROKE_WIDTH}
          strokeLinecap="round"
          fill="none"
        />
      ))}
    </RingFrame>
  );
}
