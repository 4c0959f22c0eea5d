import type { AudioService } from '../../src/services/audioService';
import { delay } from '../../src/utils/abort';
import { callHardware, holdResourceDuring, type FakePhone } from './fakePhone';

const CLIP_DURATION_MS = 800;
const SPEECH_LEVEL_RANGE_DB = 34;

/** A speech-like envelope from 0 to 1 that starts at its peak. */
function getEnvelope(sampleIndex: number): number {
  return Math.abs(Math.cos(sampleIndex * 0.42) * Math.cos(sampleIndex * 0.09));
}

export function createFakeAudio(phone: FakePhone): AudioService {
  const addRecordingFiles = (count: number) =>
    phone.update({ recordingFileCount: phone.get().recordingFileCount + count });

  return {
    getRoute: () => {
      const { volume, isHeadsetConnected } = phone.get();
      return callHardware(phone, {
        volume,
        isOutputExternal: isHeadsetConnected,
        isInputExternal: isHeadsetConnected,
      });
    },
    playClips: async (clips, signal) => {
      await callHardware(phone, undefined);
      phone.update({ playedClips: clips });
      await holdResourceDuring(phone, 'player', delay(clips.length * CLIP_DURATION_MS, signal));
    },
    record: async ({ durationMs, sampleIntervalMs, onLevel }, signal) => {
      await callHardware(phone, undefined);
      let sampleIndex = 0;
      const meter = setInterval(() => {
        const peakDb = phone.get().microphoneLevelDb;
        if (peakDb !== null)
          onLevel(peakDb - SPEECH_LEVEL_RANGE_DB * (1 - getEnvelope(sampleIndex)));
        sampleIndex += 1;
      }, sampleIntervalMs);
      await holdResourceDuring(phone, 'recorder', delay(durationMs, signal)).finally(() =>
        clearInterval(meter),
      );
      addRecordingFiles(1);
      return {
        play: (playSignal) => holdResourceDuring(phone, 'player', delay(durationMs, playSignal)),
        discard: () => addRecordingFiles(-1),
      };
    },
    leaveRecordingMode: () => callHardware(phone, undefined),
    deleteOrphanedRecordings: () => {
      phone.update({ recordingFileCount: 0 });
      return Promise.resolve();
    },
  };
}
