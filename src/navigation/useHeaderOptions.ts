import { fonts } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

/** The header appearance that the stack and the tabs share. */
export function useHeaderOptions() {
  const palette = usePalette();
  return {
    headerTitleAlign: 'center',
    headerShadowVisible: false,
    headerTintColor: palette.accent.text,
    headerTitleStyle: { color: palette.text, fontFamily: fonts.semiBold, fontSize: 17 },
  } as const;
}
