import type { Services } from '../../services/services';
import { MS_PER_HOUR } from '../../utils/dates';

// On Android the receiving app may read the file long after the share call has returned.
export const EXPORT_RETENTION_MS = MS_PER_HOUR;

/** Never rejects: a file that could not be deleted is found again by the next cleanup. */
export async function deleteOldExports(
  { exporter, clock }: Pick<Services, 'exporter' | 'clock'>,
  minAgeMs = EXPORT_RETENTION_MS,
): Promise<void> {
  const files = await exporter.listFiles().catch(() => []);
  // The absolute value covers a clock that was set back after the file was created.
  const oldFiles = files.filter(
    ({ createdAtMs }) => Math.abs(clock.getEpochMs() - createdAtMs) >= minAgeMs,
  );
  await Promise.allSettled(oldFiles.map((file) => exporter.deleteFile(file)));
}
