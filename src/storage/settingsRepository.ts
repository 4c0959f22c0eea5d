import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';
import type { JsonStore } from './jsonStore';

const SETTINGS_FILE = { path: 'settings', schema: settingsSchema };

export function createSettingsRepository(jsonStore: JsonStore) {
  return {
    read: async () => (await jsonStore.read(SETTINGS_FILE)).data ?? DEFAULT_SETTINGS,
    save: (settings: Settings) => jsonStore.write(SETTINGS_FILE, settings),
  };
}
