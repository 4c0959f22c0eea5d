import { MotionCard } from '../features/sensors/MotionCard';
import { ProximityCard } from '../features/sensors/ProximityCard';
import { useIsScreenVisible } from '../hooks/useIsScreenVisible';
import { Page } from '../ui/Page';

export function SensorsScreen() {
  const isVisible = useIsScreenVisible();
  return (
    <Page>
      <MotionCard sensor="accelerometer" isVisible={isVisible} />
      <MotionCard sensor="gyroscope" isVisible={isVisible} />
      <ProximityCard isVisible={isVisible} />
    </Page>
  );
}
