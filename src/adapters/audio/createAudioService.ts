import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { AudioService } from '../../services/audioService';
import { activateMixableSession, enterPlaybackMode } from './audioSession';
import { CLIP_SOURCES } from './clipSources';
import { playSources } from './playSources';
import { readRoute } from './readRoute';
import { deleteAllRecordings, discardRecording, recordToFile } from './recordToFile';

export function createAudioService(): AudioService {
  // The audio mode is global, so an operation starts only after the previous one's teardown.
  const enqueue = pLimit(1);

  return {
    async getRoute() {
      // iOS reports a current volume and playback route only for an active session. A running
      // operation already has one, and its mode must not change.
      const isIdle = enqueue.activeCount + enqueue.pendingCount === 0;
      if (Platform.OS === 'ios' && isIdle) await enqueue(activateMixableSession);
      return readRoute();
    },

    playClips(clips, signal) {
      const sources = clips.map((clip) => CLIP_SOURCES[clip]);
      return enqueue(playSources, sources, signal);
    },

    async record(options, signal) {
      const uri = await enqueue(recordToFile, options, signal);
      return {
        play: (playbackSignal) => enqueue(playSources, [{ uri }], playbackSignal),
        discard: () => discardRecording(uri),
      };
    },

    leaveRecordingMode: () => enqueue(enterPlaybackMode),

    deleteOrphanedRecordings: () => enqueue(deleteAllRecordings),
  };
}
