import { useMemo, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { ProximityReadout } from './ProximityReadout';
import { SensorCard } from './SensorCard';
import { createProximitySource } from './sensorSources';
import { useSensor } from './useSensor';

type Props = { isVisible: boolean };

export function ProximityCard({ isVisible }: Props) {
  const { proximity, system } = useServices();
  // iOS blanks the screen while the sensor is covered, so there the user has to opt in.
  const isOptIn = system.platform === 'ios';
  const [isOn, setIsOn] = useState(!isOptIn);
  const source = useMemo(() => createProximitySource(proximity), [proximity]);
  const { status, history, restart } = useSensor(source, isVisible && isOn);
  const canToggle = isOptIn && status !== 'missing' && status !== 'failed';

  function handleToggle() {
    restart();
    setIsOn(!isOn);
  }

  return (
    <SensorCard
      title="Proximity"
      subtitle={isOptIn ? 'The screen goes dark while covered' : 'Cover the top of the phone'}
      icon="hand-left-outline"
      status={isOn ? status : 'off'}
      timeoutMessage={isOptIn ? undefined : 'Some phones only use this sensor during calls.'}
      onRetry={restart}
      footer={
        canToggle && (
          <Button
            label={isOn ? 'Stop proximity' : 'Start proximity'}
            variant="secondary"
            onPress={handleToggle}
          />
        )
      }
    >
      {isOn && <ProximityReadout history={history} />}
    </SensorCard>
  );
}
