import { type AudioMode, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { withTimeout } from '../nativeCall';

// expo-audio does not merge modes, and on iOS an omitted playsInSilentMode is false.
const PLAYBACK_MODE = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
} satisfies AudioMode;

function setMode(overrides: Partial<AudioMode>): Promise<void> {
  return withTimeout('setAudioModeAsync', setAudioModeAsync({ ...PLAYBACK_MODE, ...overrides }));
}

export const enterPlaybackMode = () => setMode({});

export const enterRecordingMode = () => setMode({ allowsRecording: true });

/** Activates a playback session that leaves other apps' audio running. */
export async function activateMixableSession(): Promise<void> {
  await setMode({ interruptionMode: 'mixWithOthers' });
  await withTimeout('setIsAudioActiveAsync', setIsAudioActiveAsync(true));
}
