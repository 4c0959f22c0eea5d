import type { AppThunk } from '../createStore';
import { setSettings } from './settingsSlice';

export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repositories }) => {
    dispatch(setSettings(await repositories.settings.read()));
  };
}
