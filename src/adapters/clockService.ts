import type { ClockService } from '../services/clockService';

export const clockService: ClockService = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};
