import type { CameraViewProps } from 'expo-camera';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { isIos, phone } from './phone';

export const CAMERA_START_MS = 100;

function setCameraProps(props: CameraViewProps | null): void {
  phone.cameraProps = props;
}

function CameraView(props: CameraViewProps) {
  useEffect(() => {
    setCameraProps(props);
    return () => setCameraProps(null);
  }, [props]);

  // iOS keeps the previous picture and reports no error for a missing camera.
  const handleOpen = useEffectEvent(() => {
    const { hasBackCamera, hasFrontCamera } = phone.cameras;
    const isPresent = props.facing === 'front' ? hasFrontCamera : hasBackCamera;
    if (isIos || isPresent) props.onCameraReady?.();
    else props.onMountError?.({ message: 'Camera component could not be rendered' });
  });

  // iOS is ready once per view; Android again after each change of facing.
  const sessionKey = isIos ? null : props.facing;
  useEffect(() => {
    const timer = setTimeout(() => handleOpen(), CAMERA_START_MS);
    return () => clearTimeout(timer);
  }, [sessionKey]);

  return <View />;
}

export const expoCamera = {
  CameraView,
  Camera: {
    requestCameraPermissionsAsync: () => Promise.resolve({ granted: phone.permissions.camera }),
  },
};
