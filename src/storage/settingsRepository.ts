import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';
import type { JsonStore } from './jsonStore';

const SETTINGS_PATH = 'settings.json';

export function createSettingsRepository(jsonStore: JsonStore) {
  return {
    read: async () => (await jsonStore.read(SETTINGS_PATH, settingsSchema)) ?? DEFAULT_SETTINGS,
    save: (settings: Settings) => jsonStore.write(SETTINGS_PATH, settings),
  };
}
