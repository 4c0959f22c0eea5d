import { useMemo } from 'react';

import type { MotionSensor } from '../../services/motionService';
import { useServices } from '../../services/ServicesContext';
import { MOTION_CHARTS } from './motionChart';
import { MotionReadout } from './MotionReadout';
import { HISTORY_DURATION_SEC } from './sampleHistory';
import { SensorCard } from './SensorCard';
import { createMotionSource } from './sensorSources';
import { useSensor } from './useSensor';

type Props = { sensor: MotionSensor; isVisible: boolean };

export function MotionCard({ sensor, isVisible }: Props) {
  const { motion } = useServices();
  const source = useMemo(() => createMotionSource(motion, sensor), [motion, sensor]);
  const { status, history, restart } = useSensor(source, isVisible);
  const { title, icon, unit } = MOTION_CHARTS[sensor];
  return (
    <SensorCard
      title={title}
      subtitle={`In ${unit}, last ${HISTORY_DURATION_SEC} seconds`}
      icon={icon}
      status={status}
      onRetry={restart}
    >
      <MotionReadout sensor={sensor} history={history} />
    </SensorCard>
  );
}
