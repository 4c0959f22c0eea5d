import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { darkPalette, fonts } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

// Each family holds one weight; a heavier `fontWeight` would make Android fall back to Roboto.
const regular = { fontFamily: fonts.regular, fontWeight: 'normal' } as const;
const semiBold = { fontFamily: fonts.semiBold, fontWeight: 'normal' } as const;

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return useMemo(
    () => ({
      dark: palette === darkPalette,
      colors: {
        ...DefaultTheme.colors,
        primary: palette.accent.text,
        background: palette.background,
        card: palette.background,
        text: palette.text,
        border: palette.border,
      },
      fonts: { regular, medium: semiBold, bold: semiBold, heavy: semiBold },
    }),
    [palette],
  );
}
