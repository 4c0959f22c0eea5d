import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;
const SHORT_WINDOW_SCALE = 0.6;

/** Illustrations shrink on short screens, so that the text and buttons stay in view. */
export function useIllustrationScale(): number {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? SHORT_WINDOW_SCALE : 1;
}
