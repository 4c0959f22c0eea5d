import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { requestForegroundPermissionsAsync } from 'expo-location';

import type { PermissionService } from '../services/permissionService';

async function requestPreciseLocation(): Promise<boolean> {
  const { granted, ios, android } = await requestForegroundPermissionsAsync();
  return granted && (ios?.accuracy === 'full' || android?.accuracy === 'fine');
}

export const permissionService: PermissionService = {
  // Always requests: Android's canAskAgain is a stored flag that only a request refreshes.
  async request(permission) {
    switch (permission) {
      case 'camera':
        return (await Camera.requestCameraPermissionsAsync()).granted;
      case 'microphone':
        return (await requestRecordingPermissionsAsync()).granted;
      case 'location':
        return requestPreciseLocation();
    }
  },
};
