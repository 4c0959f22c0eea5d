import { DIGITS, type AudioRoute, type Digit } from '../../../services/audioService';
import type { RouteWarning } from '../hardwareTest';

export const DIGIT_COUNT = 3;

const MIN_VOLUME_PERCENT = 30;

export function createRandomDigits(): Digit[] {
  return Array.from(
    { length: DIGIT_COUNT },
    () => DIGITS[Math.floor(Math.random() * DIGITS.length)] ?? '0',
  );
}

export function getVolumePercent({ volume }: AudioRoute): number | undefined {
  return volume === null ? undefined : Math.round(volume * 100);
}

export function isVolumeLow(volumePercent: number | undefined): volumePercent is number {
  return volumePercent !== undefined && volumePercent < MIN_VOLUME_PERCENT;
}

export function getSpeakerWarning(route: AudioRoute): RouteWarning | null {
  if (route.isOutputExternal) {
    return {
      isBlocking: true,
      notice: {
        icon: 'headset',
        tone: 'warning',
        title: 'Headphones are connected',
        body: 'Disconnect headphones and other speakers, so that the sound comes from the phone.',
      },
    };
  }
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
