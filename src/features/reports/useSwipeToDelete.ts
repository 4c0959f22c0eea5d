import { useEffect, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

export const REVEAL_WIDTH = 96;

const ACTIVATION_DISTANCE = 12;
const FULL_SWIPE_WIDTH_RATIO = 0.6;
// A flick counts for the distance that it would cover in this time.
const FLICK_PROJECTION_SEC = 0.1;
const SETTLE_DURATION_MS = 160;

type Options = {
  gestureTestId: string;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onDelete: () => void;
};

/** A short swipe to the left opens the row by `REVEAL_WIDTH`; a long one deletes it. */
export function useSwipeToDelete({ gestureTestId, isOpen, onOpenChange, onDelete }: Options) {
  const [translateX] = useState(() => new Animated.Value(0));
  const [phase, setPhase] = useState<'resting' | 'dragging' | 'settling'>('resting');
  const fullSwipeDistance = useWindowDimensions().width * FULL_SWIPE_WIDTH_RATIO;
  const restingX = isOpen ? -REVEAL_WIDTH : 0;

  useEffect(() => {
    if (phase === 'dragging') return;
    const animation = Animated.timing(translateX, {
      toValue: restingX,
      duration: SETTLE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && phase === 'settling') setPhase('resting');
    });
    return () => animation.stop();
  }, [phase, restingX, translateX]);

  const gesture = Gesture.Pan()
    .withTestId(gestureTestId)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => setPhase('dragging'))
    .onUpdate(({ translationX }) => translateX.setValue(Math.min(0, restingX + translationX)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      setPhase('settling');
      if (!isCompleted) return;
      const distance = -(restingX + translationX);
      if (distance > fullSwipeDistance) onDelete();
      else onOpenChange(distance - velocityX * FLICK_PROJECTION_SEC > REVEAL_WIDTH / 2);
    });

  return { gesture, translateX, isMoving: phase !== 'resting' };
}
