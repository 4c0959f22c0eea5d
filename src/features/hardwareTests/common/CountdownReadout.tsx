import type { AttemptProgress } from '../hardwareTest';
import { Readout } from './Readout';
import { useCountdown } from './useCountdown';

type Props = { progress: AttemptProgress; timeoutSec: number; onTimeout: () => void };

export function CountdownReadout({ progress, timeoutSec, onTimeout }: Props) {
  const secondsLeft = useCountdown(progress, timeoutSec, onTimeout);
  return <Readout value={`${secondsLeft} s`} label="Time left" />;
}
