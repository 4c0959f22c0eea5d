import { type AudioSource, createAudioPlayer } from 'expo-audio';

import { delay, rejectOnAbort } from '../../utils/abort';
import { withTimeout } from '../nativeCall';
import { enterPlaybackMode } from './audioSession';

const GAP_BETWEEN_SOURCES_MS = 250;
// The longest source is the microphone recording of about 5 s.
const PLAYBACK_TIMEOUT_MS = 12_000;

async function playSource(source: AudioSource, signal: AbortSignal): Promise<void> {
  // By default iOS deactivates the session 100 ms after playback, even under a new recording.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  const finished = new Promise<void>((resolve, reject) => {
    player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (error) reject(new Error(`Playback failed: ${error}`));
      else if (didJustFinish) resolve();
    });
    player.play();
  });
  try {
    await withTimeout('Playback', rejectOnAbort(finished, signal), PLAYBACK_TIMEOUT_MS);
  } finally {
    // A player that stays registered resumes by itself when the app returns to the foreground.
    player.pause();
    player.removeAllListeners('playbackStatusUpdate');
    player.remove();
    player.release();
  }
}

export async function playSources(sources: AudioSource[], signal: AbortSignal): Promise<void> {
  await rejectOnAbort(enterPlaybackMode(), signal);
  for (const [index, source] of sources.entries()) {
    if (index > 0) await delay(GAP_BETWEEN_SOURCES_MS, signal);
    await playSource(source, signal);
  }
}
