import { useDeviceSnapshot } from '../dashboard/useDeviceSnapshot';
import { getNextChargingStep, type ChargingStep } from './liveCheckRules';
import { LivePrompt, type Prompt } from './LivePrompt';
import { useLiveStep } from './useLiveStep';

const POLL_INTERVAL_MS = 1000;

const PLUG_IN_PROMPT: Prompt = {
  icon: 'flash-outline',
  title: 'Plug in the charger',
  body: 'Use a cable, not a wireless pad. If nothing happens, try another cable and charger.',
};

const PROMPTS: Record<ChargingStep, Prompt> = {
  no_reading: {
    icon: 'battery-dead-outline',
    title: 'No charging state yet',
    body: 'If this stays, plug in, look for the charging symbol and answer below.',
  },
  unplug: {
    icon: 'flash-off-outline',
    title: 'Unplug the charger',
    body: 'The phone is already plugged in. Onceover needs to see charging start.',
  },
  plug_in: PLUG_IN_PROMPT,
  charging_held: {
    icon: 'battery-half-outline',
    title: 'Plugged in, not charging',
    body: 'A charging limit, heat or a weak charger can do this. Rule those out, or answer below.',
  },
  done: PLUG_IN_PROMPT,
};

type Props = { onMeasured: () => void };

export function ChargingCheck({ onMeasured }: Props) {
  const snapshot = useDeviceSnapshot(POLL_INTERVAL_MS);
  const step = useLiveStep({
    reading: snapshot?.batteryState ?? 'unknown',
    initialStep: 'no_reading',
    getNextStep: getNextChargingStep,
    onDone: onMeasured,
  });
  return snapshot && <LivePrompt {...PROMPTS[step]} />;
}
