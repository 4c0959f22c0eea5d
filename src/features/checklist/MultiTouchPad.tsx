import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { radius } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import { useIllustrationScale } from '../../ui/useIllustrationScale';
import { formatCount } from '../../utils/text';

// System gestures may take three fingers.
const MIN_FINGER_COUNT = 2;
// Wider than a fingertip, so that it shows around the finger.
const RING_DIAMETER = 92;
const MAX_HEIGHT = 264;

type Props = { onMeasured: () => void };

/** Must be rendered outside any ScrollView, which would take over a moving finger. */
export function MultiTouchPad({ onMeasured }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const height = MAX_HEIGHT * useIllustrationScale();
  const [fingers, setFingers] = useState<{ left: number; top: number }[]>([]);
  const hasSeenMultiTouchRef = useRef(false);
  const tone = fingers.length >= MIN_FINGER_COUNT ? 'success' : 'accent';
  const colors = { borderColor: palette[tone].fill, backgroundColor: palette[tone].tint };

  function handleTouches({ nativeEvent: { touches } }: GestureResponderEvent) {
    if (touches.length >= MIN_FINGER_COUNT) hasSeenMultiTouchRef.current = true;
    setFingers(touches.map(({ locationX, locationY }) => ({ left: locationX, top: locationY })));
  }

  // Reported on release, so that the rings stay visible while the fingers are down.
  function handleRelease() {
    setFingers([]);
    if (hasSeenMultiTouchRef.current) onMeasured();
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Multi-touch pad"
      accessibilityHint="A screen reader takes these touches. Answer with the buttons below."
      style={[styles.pad, { height }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderStart={handleTouches}
      onResponderMove={handleTouches}
      onResponderEnd={handleTouches}
      onResponderRelease={handleRelease}
      onResponderTerminate={handleRelease}
    >
      {/* A touch on a child would report its location relative to that child. */}
      <View style={styles.overlay}>
        <AppText variant="strong" tone={fingers.length === 0 ? 'neutral' : tone} isCentered>
          {fingers.length === 0
            ? 'Touch here with two fingers'
            : formatCount(fingers.length, 'finger')}
        </AppText>
        {fingers.map((position, index) => (
          <View key={index} style={[styles.ring, colors, position]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    pad: {
      overflow: 'hidden',
      borderRadius: radius.card,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: palette.accent.text,
      backgroundColor: palette.surface,
    },
    overlay: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
    ring: {
      position: 'absolute',
      width: RING_DIAMETER,
      height: RING_DIAMETER,
      margin: -RING_DIAMETER / 2,
      borderRadius: radius.pill,
      borderWidth: 3,
    },
  }),
);
