import { useEffect, useEffectEvent } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import type { CameraPreviewProps, CameraService } from '../../src/services/cameraService';
import { holdResource, type FakePhone } from './fakePhone';

const STARTUP_DURATION_MS = 300;

function Landscape() {
  return (
    <>
      <Rect width={300} height={400} fill="#8EC5E8" />
      <Circle cx={220} cy={130} r={30} fill="#FFF3C4" />
      <Path d="M0 260 L90 150 L160 230 L210 185 L300 270 V400 H0Z" fill="#5E84A3" />
      <Path d="M0 290 Q110 230 300 300 V400 H0Z" fill="#3F7D5C" />
    </>
  );
}

function Portrait() {
  return (
    <>
      <Rect width={300} height={400} fill="#D9CDBD" />
      <Ellipse cx={150} cy={370} rx={115} ry={110} fill="#46617F" />
      <Circle cx={150} cy={190} r={60} fill="#B98A68" />
    </>
  );
}

export function createFakeCamera(phone: FakePhone): CameraService {
  function Preview({ facing, isTorchOn, onReady, onError }: CameraPreviewProps) {
    const finishStartup = useEffectEvent(() => {
      const { hardwareBehavior } = phone.get();
      if (hardwareBehavior === 'normal') onReady();
      if (hardwareBehavior === 'throwing') onError(new Error('Simulated camera error'));
    });

    useEffect(() => holdResource(phone, 'camera'), []);

    // Only Android reports readiness again after a switch.
    const sessionKey = phone.get().platform === 'android' ? facing : null;
    useEffect(() => {
      const timer = setTimeout(() => finishStartup(), STARTUP_DURATION_MS);
      return () => clearTimeout(timer);
    }, [sessionKey]);

    useEffect(() => {
      if (!isTorchOn) return;
      phone.update({ torchPulseCount: phone.get().torchPulseCount + 1 });
      return holdResource(phone, 'torch');
    }, [isTorchOn]);

    // Like iOS, a phone without a front camera keeps showing the back picture.
    const isFrontShown = facing === 'front' && phone.get().hasFrontCamera;
    return (
      <Svg width="100%" height="100%" viewBox="0 0 300 400" preserveAspectRatio="xMidYMid slice">
        {isFrontShown ? <Portrait /> : <Landscape />}
      </Svg>
    );
  }

  return {
    Preview,
    getCapabilities: () => {
      const { hasFrontCamera, hasTorch } = phone.get();
      return Promise.resolve({ hasBackCamera: true, hasFrontCamera, hasTorch });
    },
  };
}
