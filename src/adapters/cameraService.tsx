import { CameraView } from 'expo-camera';
import { hasPlatformFeatureAsync } from 'expo-device';
import { Platform, StyleSheet } from 'react-native';

import { getIosDeviceStatus } from '../../modules/device-status';
import type {
  CameraCapabilities,
  CameraPreviewProps,
  CameraService,
} from '../services/cameraService';
import { withTimeout } from './nativeCall';

async function readCapabilities(): Promise<CameraCapabilities> {
  if (Platform.OS === 'ios') return getIosDeviceStatus().getCameraCapabilities();
  const [hasBackCamera, hasFrontCamera, hasTorch] = await Promise.all([
    hasPlatformFeatureAsync('android.hardware.camera'),
    hasPlatformFeatureAsync('android.hardware.camera.front'),
    hasPlatformFeatureAsync('android.hardware.camera.flash'),
  ]);
  return { hasBackCamera, hasFrontCamera, hasTorch };
}

function CameraPreview({ facing, isTorchOn, onReady, onError }: CameraPreviewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing={facing}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(`CameraView failed to mount: ${message}`))}
    />
  );
}

export const cameraService: CameraService = {
  getCapabilities: () => withTimeout('getCapabilities', readCapabilities()),
  Preview: CameraPreview,
};
