import type { BatteryState } from '../../domain/deviceSnapshot';
import type { AudioRoute } from '../../services/audioService';

export type ChargingStep = 'no_reading' | 'unplug' | 'plug_in' | 'charging_held' | 'done';

/** Only charging that follows an unplugged reading completes the check. */
export function getNextChargingStep(step: ChargingStep, state: BatteryState): ChargingStep {
  if (step === 'done' || state === 'unknown') return step;
  if (state === 'unplugged') return 'plug_in';
  if (step === 'no_reading' || step === 'unplug') return 'unplug';
  // A charging limit and a charging fault both read `not_charging`.
  return state === 'not_charging' ? 'charging_held' : 'done';
}

export type VolumeStep = 'up' | 'down' | 'done';

/** `null` while a change could come from the buttons of a headset instead of the phone's. */
function getSpeakerVolume(route: AudioRoute | null): number | null {
  return route && !route.isOutputExternal ? route.volume : null;
}

export function getNextVolumeStep(
  step: VolumeStep,
  route: AudioRoute | null,
  previousRoute: AudioRoute | null,
): VolumeStep {
  const volume = getSpeakerVolume(route);
  const previousVolume = getSpeakerVolume(previousRoute);
  if (volume === null || previousVolume === null) return step;
  if (step === 'up' && volume > previousVolume) return 'down';
  if (step === 'down' && volume < previousVolume) return 'done';
  return step;
}
