export type ProximityService = {
  isAvailable: () => Promise<boolean>;
  /**
   * Reports the sensor's settled initial state and then each change, until `signal` is aborted.
   * Resolves once monitoring has started. iOS blanks the screen while the sensor is covered.
   */
  startMonitoring: (onReading: (isNear: boolean) => void, signal: AbortSignal) => Promise<void>;
};
