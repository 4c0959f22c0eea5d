import { loadAccess } from './access/accessThunks';
import type { AppThunk } from './createStore';
import { loadSettings } from './settings/settingsThunks';

/** Loads what the first screen needs. Rejects when the data directory cannot be opened. */
export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { audio, files }) => {
    await files.initialize();
    await Promise.all([dispatch(loadAccess()), dispatch(loadSettings())]);
    // A failed cleanup is repeated at the next launch.
    audio.deleteOrphanedRecordings().catch(() => undefined);
  };
}
