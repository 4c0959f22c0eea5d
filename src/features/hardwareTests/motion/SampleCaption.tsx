import type { Vector3 } from '../../../services/motionService';
import { AppText } from '../../../ui/AppText';
import { formatNumber } from '../../../utils/numbers';

type Props = { label: string; sample: Vector3 | null; unit: string };

export function SampleCaption({ label, sample, unit }: Props) {
  const values = sample && [sample.x, sample.y, sample.z].map((value) => formatNumber(value, 2));
  return (
    <AppText variant="caption" tone="neutral" isCentered isTabular>
      {values ? `${label} ${values.join(', ')} ${unit}` : `${label}: no reading`}
    </AppText>
  );
}
