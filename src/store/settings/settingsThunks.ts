import type { Settings } from '../../domain/settings';
import type { AppThunk } from '../createStore';
import { setSettings } from './settingsSlice';

export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repositories }) => {
    dispatch(setSettings(await repositories.settings.read()));
  };
}

/** Applies `settings` at once. If the write rejects, they still hold until the app restarts. */
export function saveSettings(settings: Settings): AppThunk<Promise<void>> {
  return (dispatch, _getState, { repositories }) => {
    dispatch(setSettings(settings));
    return repositories.settings.save(settings);
  };
}
