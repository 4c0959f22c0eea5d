import type { VibrationService } from '../../src/services/vibrationService';
import { delay } from '../../src/utils/abort';
import { callHardware, holdResourceDuring, type FakePhone } from './fakePhone';

const PATTERN_DURATION_MS = 2000;

export function createFakeVibration(phone: FakePhone): VibrationService {
  function vibrateOnce() {
    // iOS suppresses vibration while audio input is active.
    if (phone.get().heldResources.includes('recorder')) return;
    phone.update({ vibrationCount: phone.get().vibrationCount + 1 });
  }
  return {
    isAvailable: () => callHardware(phone, phone.get().hasVibrator),
    playTestPattern: async (signal) => {
      vibrateOnce();
      await holdResourceDuring(phone, 'vibrator', delay(PATTERN_DURATION_MS, signal));
    },
    vibrateOnce,
    playFeedback: () => undefined,
  };
}
