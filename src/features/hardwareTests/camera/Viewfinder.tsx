import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { CameraFacing } from '../../../services/cameraService';
import { useServices } from '../../../services/ServicesContext';
import { radius } from '../../../theme/tokens';
import { createStyleHook, usePalette } from '../../../theme/usePalette';
import { useCameraStartup } from '../common/useCameraStartup';
import { useTimeout } from '../../../ui/useTimeout';

// iOS reports no readiness after a switch, and shows the previous picture meanwhile.
const SWITCH_DURATION_MS = 800;
const MIN_HEIGHT = 150;

type Props = {
  facing: CameraFacing;
  isShowing: boolean;
  onShowing: () => void;
  onError: () => void;
};

export function Viewfinder({ facing, isShowing, onShowing, onError }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const { camera, system } = useServices();
  // Android opens each camera separately, and reports it only if that succeeds.
  const sessionKey = system.platform === 'android' ? facing : undefined;
  const { isReady, handleReady } = useCameraStartup(onError, sessionKey);
  useTimeout(onShowing, isReady && !isShowing ? SWITCH_DURATION_MS : null, facing);

  return (
    <View
      accessible
      role="img"
      aria-label={`Picture from the ${facing} camera`}
      style={styles.frame}
    >
      <View style={StyleSheet.absoluteFill}>
        <camera.Preview facing={facing} isTorchOn={false} onReady={handleReady} onError={onError} />
      </View>
      {!isReady && <ActivityIndicator color={palette.textMuted} />}
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    frame: {
      flex: 1,
      alignSelf: 'stretch',
      justifyContent: 'center',
      minHeight: MIN_HEIGHT,
      borderRadius: radius.sheet,
      backgroundColor: palette.surfaceRaised,
      overflow: 'hidden',
    },
  }),
);
