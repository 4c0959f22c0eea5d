import { AudioModule, type AudioRecorder, RecordingPresets } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { RecordOptions } from '../../services/audioService';
import { delay, rejectOnAbort } from '../../utils/abort';
import { deleteIfExists } from '../deleteIfExists';
import { withTimeout } from '../nativeCall';
import { enterPlaybackMode, enterRecordingMode } from './audioSession';
import { readRoute } from './readRoute';

const METER_WARM_UP_MS = 200;
// Android reports this for a failed read, and for a microphone that is muted or held by a call.
const ANDROID_NO_READING_DB = -160;

function createRecorder(): AudioRecorder {
  const preset = RecordingPresets.HIGH_QUALITY;
  // The constructor expects the platform's options at the top level.
  const platformOptions = Platform.OS === 'ios' ? preset.ios : preset.android;
  return new AudioModule.AudioRecorder({
    ...preset,
    ...platformOptions,
    numberOfChannels: 1,
    isMeteringEnabled: true,
  });
}

function readLevelDb(recorder: AudioRecorder): number | null {
  // A call or Siri pauses the recorder, and its meter then reads as silence.
  if (!recorder.isRecording) throw new Error('The recorder stopped before durationMs elapsed');
  const { metering } = recorder.getStatus();
  if (metering === undefined) return null;
  if (Platform.OS === 'android' && metering <= ANDROID_NO_READING_DB) return null;
  return Math.min(metering, 0);
}

async function sampleLevels(
  recorder: AudioRecorder,
  { durationMs, sampleIntervalMs, onLevel }: RecordOptions,
  signal: AbortSignal,
): Promise<void> {
  // Each Android read returns the peak since the previous one. These two are discarded: the first
  // is empty, and the second holds the start-up transient, which a dead microphone also produces.
  readLevelDb(recorder);
  await delay(METER_WARM_UP_MS, signal);
  readLevelDb(recorder);

  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += sampleIntervalMs) {
    await delay(sampleIntervalMs, signal);
    const levelDb = readLevelDb(recorder);
    if (levelDb !== null) onLevel(levelDb);
  }
}

/** iOS reveals a headset that is connected but not the current output only in recording mode. */
async function assertBuiltInInput(): Promise<void> {
  const { isInputExternal } = await readRoute();
  if (isInputExternal) throw new Error('The audio input is not the built-in microphone');
}

async function runRecorder(
  recorder: AudioRecorder,
  options: RecordOptions,
  signal: AbortSignal,
): Promise<void> {
  const recorderErrors: string[] = [];
  const subscription = recorder.addListener('recordingStatusUpdate', ({ hasError, error }) => {
    if (hasError) recorderErrors.push(error ?? 'no message');
  });
  try {
    await withTimeout('prepareToRecordAsync', recorder.prepareToRecordAsync());
    await rejectOnAbort(assertBuiltInInput(), signal);
    recorder.record();
    await sampleLevels(recorder, options, signal);
    await assertBuiltInInput();
  } finally {
    subscription.remove();
    await withTimeout('AudioRecorder.stop', recorder.stop());
  }
  if (recorderErrors.length > 0) throw new Error(`Recording failed: ${recorderErrors.join('; ')}`);
}

export function discardRecording(fileUri: string | null): void {
  try {
    if (fileUri) deleteIfExists(new File(fileUri));
  } catch {
    // deleteAllRecordings removes the file at the next launch.
  }
}

export function deleteAllRecordings(): void {
  deleteIfExists(new Directory(Paths.cache, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'));
}

/** Resolves with the URI of the recorded file. */
export async function recordToFile(options: RecordOptions, signal: AbortSignal): Promise<string> {
  let recorder: AudioRecorder | undefined;
  try {
    // Preparing before the mode is set would leave iOS routed to the earpiece.
    await rejectOnAbort(enterRecordingMode(), signal);
    recorder = createRecorder();
    await runRecorder(recorder, options, signal);
    await rejectOnAbort(enterPlaybackMode(), signal);
    if (!recorder.uri) throw new Error('AudioRecorder.uri is empty after recording');
    return recorder.uri;
  } catch (error) {
    if (recorder) discardRecording(recorder.uri);
    await enterPlaybackMode();
    throw error;
  } finally {
    recorder?.release();
  }
}
