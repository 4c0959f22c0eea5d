import { useCallback } from 'react';

import { usePolledValue } from '../../hooks/usePolledValue';
import type { AudioRoute } from '../../services/audioService';
import { useServices } from '../../services/ServicesContext';
import { getNextVolumeStep, type VolumeStep } from './liveCheckRules';
import { LivePrompt, type Prompt } from './LivePrompt';
import { useLiveStep } from './useLiveStep';

// Shorter than the time between two presses, which would otherwise cancel out unseen.
const POLL_INTERVAL_MS = 150;

const PROMPTS = {
  up: {
    icon: 'volume-high-outline',
    title: 'Press volume up',
    body: 'Use the button on the side of the phone, not a slider.',
  },
  down: {
    icon: 'volume-low-outline',
    title: 'Now press volume down',
    body: 'The volume went up. One button to go.',
  },
  at_maximum: {
    icon: 'volume-low-outline',
    title: 'Turn the volume down first',
    body: 'It is at its maximum, so it can’t go up yet.',
  },
  headphones: {
    icon: 'headset-outline',
    title: 'Disconnect headphones',
    body: 'Their buttons, or those of a connected speaker, could pass for the phone’s.',
  },
  no_reading: {
    icon: 'volume-mute-outline',
    title: 'The volume can’t be read',
    body: 'Press both buttons, watch the volume bar and answer below.',
  },
} satisfies Record<string, Prompt>;

function getPrompt(step: VolumeStep, route: AudioRoute | null): Prompt {
  if (typeof route?.volume !== 'number') return PROMPTS.no_reading;
  if (route.isOutputExternal) return PROMPTS.headphones;
  if (step !== 'up') return PROMPTS.down;
  return route.volume >= 1 ? PROMPTS.at_maximum : PROMPTS.up;
}

type Props = { onMeasured: () => void };

export function VolumeCheck({ onMeasured }: Props) {
  const { audio, lifecycle } = useServices();
  // No reading while the app is not active, so that a slider in Settings or Control Centre is
  // never taken for a button press.
  const read = useCallback(
    () => (lifecycle.getState() === 'active' ? audio.getRoute() : Promise.resolve(null)),
    [audio, lifecycle],
  );
  const { status, value: route } = usePolledValue({
    read,
    subscribe: lifecycle.subscribe,
    intervalMs: POLL_INTERVAL_MS,
  });
  const step = useLiveStep({
    reading: route,
    initialStep: 'up',
    getNextStep: getNextVolumeStep,
    onDone: onMeasured,
  });
  return (route || status === 'failed') && <LivePrompt {...getPrompt(step, route)} />;
}
