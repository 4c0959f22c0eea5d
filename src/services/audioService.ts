export const DIGITS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;

export type Digit = (typeof DIGITS)[number];
export type AudioClip = 'tone' | Digit;

export type AudioRoute = {
  /** Media volume from 0 to 1, or `null` when unknown. */
  volume: number | null;
  /** Sound goes to something other than the phone's own speaker. */
  isOutputExternal: boolean;
  /** A microphone other than the phone's own would record. */
  isInputExternal: boolean;
};

export type Recording = {
  play: (signal: AbortSignal) => Promise<void>;
  /** Deletes the file. Never throws. */
  discard: () => void;
};

export type RecordOptions = {
  durationMs: number;
  sampleIntervalMs: number;
  /** Receives dBFS, at most 0. Not called for a meter read that gave no value. */
  onLevel: (levelDb: number) => void;
};

/** An operation that takes a signal releases the hardware and rejects when it is aborted. */
export type AudioService = {
  /** Rejects when the route cannot be read. */
  getRoute: () => Promise<AudioRoute>;
  /** Plays the clips in order, also in silent mode, and resolves after the last. */
  playClips: (clips: AudioClip[], signal: AbortSignal) => Promise<void>;
  /** Leaves recording mode before it settles. A rejected call leaves no file. */
  record: (options: RecordOptions, signal: AbortSignal) => Promise<Recording>;
  /** Resolves once earlier operations have ended and recording mode is off. */
  leaveRecordingMode: () => Promise<void>;
  deleteOrphanedRecordings: () => Promise<void>;
};
