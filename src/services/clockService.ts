export type ClockService = {
  getEpochMs: () => number;
  /** For durations: unaffected by changes to the phone's date. */
  getMonotonicMs: () => number;
};
