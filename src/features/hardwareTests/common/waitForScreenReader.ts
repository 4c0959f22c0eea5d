import type { SystemService } from '../../../services/systemService';
import { delay, rejectOnAbort } from '../../../utils/abort';

const SPEECH_DURATION_MS = 3500;

/** Lets a screen reader finish `cue`, so that it speaks neither over a clip nor into a recording. */
export async function waitForScreenReader(
  system: SystemService,
  cue: string,
  signal: AbortSignal,
): Promise<void> {
  if (!(await rejectOnAbort(system.isScreenReaderEnabled(), signal))) return;
  system.announce(cue);
  await delay(SPEECH_DURATION_MS, signal);
}
