import type { PhonePlatform } from '../domain/deviceSnapshot';

export type SystemService = {
  platform: PhonePlatform;
  appVersion: string;
  createUuid: () => string;
  openAppSettings: () => Promise<void>;
  /** Opens the store's page for managing subscriptions. */
  openSubscriptionSettings: () => Promise<void>;
  isScreenReaderEnabled: () => Promise<boolean>;
  /** Speaks `message` if a screen reader is running. */
  announce: (message: string) => void;
};
