import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { radius, type Tone } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { useIllustrationScale } from './useIllustrationScale';
import { useIsMotionReduced } from './useIsMotionReduced';

const MAX_DIAMETER = 216;
const ICON_TO_DIAMETER_RATIO = 0.29;
const PULSE_DURATION_MS = 1000;
const RINGS = [
  { scale: 1, opacity: 0.06 },
  { scale: 0.78, opacity: 0.09 },
  { scale: 0.56, opacity: 0.13 },
];

function usePulseScale(isPulsing: boolean) {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useIsMotionReduced();
  useEffect(() => {
    if (!isPulsing || isMotionReduced) return;
    const pulse = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.inOut(Easing.quad),
        useNativeDriver: true,
      }),
    );
    pulse.start();
    return () => pulse.reset();
  }, [isPulsing, isMotionReduced, progress]);
  return progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 1.1, 1] });
}

type Props = { icon: IconName; tone?: Tone; isPulsing?: boolean; maxDiameter?: number };

/** An icon inside three concentric discs. */
export function Halo({
  icon,
  tone = 'accent',
  isPulsing = false,
  maxDiameter = MAX_DIAMETER,
}: Props) {
  const backgroundColor = usePalette()[tone].fill;
  const pulseScale = usePulseScale(isPulsing);
  const diameter = Math.round(maxDiameter * useIllustrationScale());
  return (
    <View style={[styles.halo, { width: diameter, height: diameter }]}>
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ scale: pulseScale }] }]}>
        {RINGS.map(({ scale, opacity }) => (
          <View
            key={scale}
            style={[styles.ring, { backgroundColor, opacity, transform: [{ scale }] }]}
          />
        ))}
      </Animated.View>
      <Icon name={icon} size={Math.round(diameter * ICON_TO_DIAMETER_RATIO)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.pill },
});
