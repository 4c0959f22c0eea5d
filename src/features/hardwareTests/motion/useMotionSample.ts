import { useEffect, useEffectEvent, useState } from 'react';

import type { MotionSensor, Vector3 } from '../../../services/motionService';
import { useServices } from '../../../services/ServicesContext';

/** Returns the latest sample. Call it in the component that draws the sample. */
export function useMotionSample(
  sensor: MotionSensor,
  onSample: (sample: Vector3) => void,
  onError: () => void,
): Vector3 | null {
  const { motion } = useServices();
  const [latestSample, setLatestSample] = useState<Vector3 | null>(null);
  const handleSample = useEffectEvent((sample: Vector3) => {
    setLatestSample(sample);
    onSample(sample);
  });
  const handleError = useEffectEvent(onError);
  useEffect(() => {
    try {
      return motion.subscribe(sensor, (sample) => handleSample(sample));
    } catch {
      handleError();
      return undefined;
    }
  }, [motion, sensor]);
  return latestSample;
}
