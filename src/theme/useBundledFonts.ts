import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fonts } from './tokens';

/** Returns true once loading has ended. After a failure, text renders in the system font. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.regular]: Inter_400Regular,
    [fonts.semiBold]: Inter_600SemiBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
