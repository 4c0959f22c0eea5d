import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import interRegular from '../../assets/fonts/Inter_400Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter_600SemiBold.ttf';
import { fonts } from './tokens';

/** Returns true once loading has ended. After a failure, text renders in the system font. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.regular]: interRegular,
    [fonts.semiBold]: interSemiBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
