import type { AudioRoute } from '../../../services/audioService';
import type { RouteWarning } from '../hardwareTest';

const MIN_VOLUME_PERCENT = 30;

export function getVolumePercent({ volume }: AudioRoute): number | undefined {
  return volume === null ? undefined : Math.round(volume * 100);
}

export function isVolumeLow(volumePercent: number | undefined): volumePercent is number {
  return volumePercent !== undefined && volumePercent < MIN_VOLUME_PERCENT;
}

export function getVolumeWarning(route: AudioRoute): RouteWarning | null {
  const volumePercent = getVolumePercent(route);
  if (!isVolumeLow(volumePercent)) return null;
  return {
    isBlocking: false,
    notice: {
      icon: 'volume-low',
      tone: 'warning',
      title: `Volume is at ${volumePercent}%`,
      body: 'Turn it up so you can hear the test.',
    },
  };
}
