import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    setSettings: (_state, { payload }: PayloadAction<Settings>) => payload,
  },
  selectors: {
    selectExportFormat: ({ exportFormat }) => exportFormat,
  },
});

export const { setSettings } = settingsSlice.actions;
export const { selectExportFormat } = settingsSlice.selectors;
