export type VibrationService = {
  isAvailable: () => Promise<boolean>;
  /** Resolves when the pattern has ended; stops it and rejects when `signal` is aborted. */
  playTestPattern: (signal: AbortSignal) => Promise<void>;
  /** One system vibration, which is felt in Low Power Mode too. */
  vibrateOnce: () => void;
  playFeedback: (kind: 'success' | 'error') => void;
};
