import * as Device from 'expo-device';
import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { getAndroidDeviceStatus } from '../../modules/device-status';
import type { VibrationService } from '../services/vibrationService';
import { delay } from '../utils/abort';
import { ignoreRejection, withTimeout } from './nativeCall';

const IOS_IMPACT_COUNT = 3;
const IOS_IMPACT_INTERVAL_MS = 350;
// iOS ignores the requested duration and vibrates for about this long.
const SINGLE_VIBRATION_MS = 400;
// Alternating off and on durations.
const ANDROID_PATTERN_MS = [0, 200, 150, 200, 150, 200, 300, 600];

const FEEDBACK_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  error: Haptics.NotificationFeedbackType.Error,
};

function vibrateOnce(): void {
  Vibration.vibrate(SINGLE_VIBRATION_MS);
}

async function playIosPattern(signal: AbortSignal): Promise<void> {
  for (let index = 0; index < IOS_IMPACT_COUNT; index += 1) {
    ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy));
    await delay(IOS_IMPACT_INTERVAL_MS, signal);
  }
  // Haptics are silent in Low Power Mode and with System Haptics off; this vibration is not.
  vibrateOnce();
  await delay(SINGLE_VIBRATION_MS, signal);
}

async function playAndroidPattern(signal: AbortSignal): Promise<void> {
  const patternDurationMs = ANDROID_PATTERN_MS.reduce((total, stepMs) => total + stepMs);
  Vibration.vibrate(ANDROID_PATTERN_MS);
  try {
    await delay(patternDurationMs, signal);
  } finally {
    Vibration.cancel();
  }
}

export const vibrationService: VibrationService = {
  async isAvailable() {
    // Platform.isPad is false for an iPhone app that runs on an iPad.
    if (Platform.OS === 'ios') return !String(Device.modelId).startsWith('iPad');
    return withTimeout('hasVibrator', getAndroidDeviceStatus().hasVibrator());
  },

  async playTestPattern(signal) {
    if (signal.aborted) throw new Error('signal was aborted before the pattern started');
    await (Platform.OS === 'ios' ? playIosPattern(signal) : playAndroidPattern(signal));
  },

  vibrateOnce,

  playFeedback: (kind) => ignoreRejection(Haptics.notificationAsync(FEEDBACK_TYPES[kind])),
};
