import * as Brightness from 'expo-brightness';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { DisplayService } from '../services/displayService';
import type { LifecycleState } from '../services/lifecycleService';
import { lifecycleService } from './lifecycleService';
import { ignoreRejection } from './nativeCall';

const MAX_BRIGHTNESS = 1;

/** Android overrides the brightness of the app's window only. */
function maximizeWindowBrightness(): () => void {
  ignoreRejection(Brightness.setBrightnessAsync(MAX_BRIGHTNESS));
  return () => ignoreRejection(Brightness.restoreSystemBrightnessAsync());
}

/** iOS changes the screen's brightness for every app, and nothing restores it. */
function createScreenBrightnessMaximizer(): () => () => void {
  // Serialised, so that a read never saves the maximum as the user's brightness.
  const enqueue = pLimit(1);
  let savedBrightness: number | null = null;

  async function applyMaximum() {
    savedBrightness ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(MAX_BRIGHTNESS);
  }

  async function restoreSaved() {
    if (savedBrightness !== null) await Brightness.setBrightnessAsync(savedBrightness);
    savedBrightness = null;
  }

  function handleLifecycleChange(state: LifecycleState) {
    ignoreRejection(enqueue(state === 'active' ? applyMaximum : restoreSaved));
  }

  return () => {
    handleLifecycleChange(lifecycleService.getState());
    const unsubscribe = lifecycleService.subscribe(handleLifecycleChange);
    return () => {
      unsubscribe();
      ignoreRejection(enqueue(restoreSaved));
    };
  };
}

function keepAwake(): () => void {
  const tag = randomUUID();
  ignoreRejection(activateKeepAwakeAsync(tag));
  return () => ignoreRejection(deactivateKeepAwake(tag));
}

export function createDisplayService(): DisplayService {
  return {
    maximizeBrightness:
      Platform.OS === 'ios' ? createScreenBrightnessMaximizer() : maximizeWindowBrightness,
    keepAwake,
  };
}
