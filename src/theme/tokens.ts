import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { tile: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, tile: 40, bar: 6 } as const;

// Android selects a bundled weight by family name only, so no style sets `fontWeight`.
export const fonts = { regular: 'Inter_400Regular', semiBold: 'Inter_600SemiBold' } as const;

export const typography = {
  title: { fontFamily: fonts.semiBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** Keeps a long word beside an icon tile on one line on a narrow phone. */
export const MAX_ROW_TITLE_SCALE = 1.5;

/** Below this window width, cards use their compact layout. */
export const NARROW_WINDOW_WIDTH = 360;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

export type Tone = 'accent' | 'success' | 'danger' | 'warning' | 'neutral';

type ToneColors = { text: string; fill: string; tint: string; border: string };

export type Palette = Record<Tone, ToneColors> & {
  background: string;
  surface: string;
  surfaceRaised: string;
  border: string;
  text: string;
  textMuted: string;
  /** Text on an `accent.text` or `danger.text` background. */
  onAccent: string;
  scrim: string;
};

const TINT_ALPHA_HEX = '24'; // 14%
const BORDER_ALPHA_HEX = '61'; // 38%

function createTone(text: string, fill = text): ToneColors {
  return { text, fill, tint: fill + TINT_ALPHA_HEX, border: fill + BORDER_ALPHA_HEX };
}

export const darkPalette: Palette = {
  background: '#0A0D12',
  surface: '#141922',
  surfaceRaised: '#1D2430',
  border: '#28303D',
  text: '#F3F6FA',
  textMuted: '#9FA9B8',
  onAccent: '#04182A',
  scrim: '#000000A6',
  accent: createTone('#4DB2FF'),
  success: createTone('#43D19A'),
  danger: createTone('#FF7A70'),
  warning: createTone('#F2B84B'),
  neutral: createTone('#9FA9B8'),
};

export const lightPalette: Palette = {
  background: '#F3F5F9',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EDF3',
  border: '#DAE0E9',
  text: '#10151D',
  textMuted: '#535E6E',
  onAccent: '#FFFFFF',
  scrim: '#10151D73',
  accent: createTone('#075CB5'),
  success: createTone('#096843', '#14A068'),
  danger: createTone('#B3241B', '#E5483D'),
  warning: createTone('#7D5200', '#C98500'),
  neutral: createTone('#535E6E'),
};
