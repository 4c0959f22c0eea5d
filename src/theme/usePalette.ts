import { useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './tokens';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? darkPalette : lightPalette;
}

/** Builds the styles once per theme and returns the hook that selects the current ones. */
export function createStyleHook<Styles>(createStyles: (palette: Palette) => Styles): () => Styles {
  const darkStyles = createStyles(darkPalette);
  const lightStyles = createStyles(lightPalette);
  return function useStyles() {
    return usePalette() === darkPalette ? darkStyles : lightStyles;
  };
}
