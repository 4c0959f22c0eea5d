import { useWindowDimensions } from 'react-native';

const MIN_FULL_SIZE_HEIGHT = 700;
const COMPACT_SCALE = 0.55;

/** Illustrations shrink on a short screen or under large text, to keep the text in view. */
export function useIllustrationScale(): number {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_SIZE_HEIGHT ? COMPACT_SCALE : 1;
}
