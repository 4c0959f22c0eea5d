import type { AudioMode, AudioStatus, RecordingOptions, RecordingStatus } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';

import { createEmitter } from './emitter';
import { isIos, phone } from './phone';

export const CLIP_DURATION_MS = 500;

const playbackEvents = createEmitter<Partial<AudioStatus>>();
const recordingEvents = createEmitter<Partial<RecordingStatus>>();
let playsInSilentMode = false;
let activeRecorder: AudioRecorder | null = null;
let recordingCount = 0;

export const getRecordingDirectory = () =>
  new Directory(Paths.cache, isIos ? 'ExpoAudio' : 'Audio');

export const failPlayback = (error: string) => playbackEvents.emit({ error });
export const failRecording = (error: string) => recordingEvents.emit({ hasError: true, error });

/** Pauses the recorder, as an incoming call does. */
export function interruptRecording(): void {
  if (activeRecorder) activeRecorder.isRecording = false;
}

export function resetAudio(): void {
  playsInSilentMode = false;
  activeRecorder = null;
  playbackEvents.listeners.clear();
  recordingEvents.listeners.clear();
}

/** A bundled clip's source is its name; see index.ts. */
function createAudioPlayer(source: string | { uri: string }) {
  let finishTimer: ReturnType<typeof setTimeout> | undefined;
  phone.audioObjectCount += 1;
  return {
    addListener: (_eventName: string, listener: (status: Partial<AudioStatus>) => void) =>
      playbackEvents.addListener(listener),
    removeAllListeners: () => playbackEvents.listeners.clear(),
    play() {
      // The ring switch is always set to silent.
      if (!playsInSilentMode) return;
      phone.playedClips.push(typeof source === 'string' ? source : 'recording');
      finishTimer = setTimeout(
        () => playbackEvents.emit({ didJustFinish: true, error: null }),
        CLIP_DURATION_MS,
      );
    },
    pause: () => clearTimeout(finishTimer),
    remove: () => undefined,
    release() {
      phone.audioObjectCount -= 1;
    },
  };
}

class AudioRecorder {
  uri = '';
  isRecording = false;
  private hasReadMeter = false;

  constructor(private readonly options: RecordingOptions) {
    if (!('outputFormat' in options)) throw new Error('options.outputFormat is missing');
    phone.audioObjectCount += 1;
  }

  addListener(_eventName: string, listener: (status: Partial<RecordingStatus>) => void) {
    return recordingEvents.addListener(listener);
  }

  prepareToRecordAsync() {
    if (!phone.permissions.microphone) return Promise.reject(new Error('Permission is missing'));
    recordingCount += 1;
    getRecordingDirectory().create({ idempotent: true });
    const file = new File(getRecordingDirectory(), `recording-${recordingCount}.m4a`);
    file.write('audio');
    this.uri = file.uri;
    return Promise.resolve();
  }

  record() {
    if (!phone.isRecordingMode) throw new Error('allowsRecording is false');
    this.isRecording = true;
    setActiveRecorder(this);
  }

  getStatus() {
    const metering = this.hasReadMeter ? phone.meterLevelDb : -160;
    this.hasReadMeter = true;
    return { metering: this.options.isMeteringEnabled ? metering : undefined };
  }

  stop() {
    this.isRecording = false;
    return Promise.resolve();
  }

  release() {
    phone.audioObjectCount -= 1;
  }
}

function setActiveRecorder(recorder: AudioRecorder): void {
  activeRecorder = recorder;
}

export const expoAudio = {
  AudioModule: { AudioRecorder },
  RecordingPresets: {
    HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } },
  },
  createAudioPlayer,
  // Modes are not merged: an omitted field is false.
  setAudioModeAsync(mode: Partial<AudioMode>) {
    playsInSilentMode = mode.playsInSilentMode ?? false;
    phone.isRecordingMode = mode.allowsRecording ?? false;
    return Promise.resolve();
  },
  setIsAudioActiveAsync(isActive: boolean) {
    phone.isAudioSessionActive = isActive;
    return Promise.resolve();
  },
  requestRecordingPermissionsAsync: () =>
    Promise.resolve({ granted: phone.permissions.microphone }),
};
