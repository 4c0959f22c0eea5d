import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo, Linking, Platform } from 'react-native';

import type { PhonePlatform } from '../domain/deviceSnapshot';
import type { SystemService } from '../services/systemService';

export const getPhonePlatform = (): PhonePlatform => (Platform.OS === 'ios' ? 'ios' : 'android');

const SUBSCRIPTION_SETTINGS_URLS: Record<PhonePlatform, string> = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

export const systemService: SystemService = {
  platform: getPhonePlatform(),
  appVersion: nativeApplicationVersion ?? 'Unavailable',
  createUuid: () => randomUUID(),
  openAppSettings: () => Linking.openSettings(),
  async openSubscriptionSettings() {
    await Linking.openURL(SUBSCRIPTION_SETTINGS_URLS[getPhonePlatform()]);
  },
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  announce: (message) => AccessibilityInfo.announceForAccessibility(message),
};
