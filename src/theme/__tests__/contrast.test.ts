import { darkPalette, lightPalette } from '../tokens';

const TONES = ['accent', 'success', 'danger', 'warning', 'neutral'] as const;
const SURFACES = ['background', 'surface', 'surfaceRaised'] as const;
const MIN_TEXT_CONTRAST = 4.5;

const parseChannel = (color: string, index: number) =>
  parseInt(color.slice(1 + 2 * index, 3 + 2 * index) || 'ff', 16) / 255;

/** WCAG 2 relative luminance of `color` drawn over the opaque `backdrop`. */
function getLuminance(color: string, backdrop = color): number {
  const alpha = parseChannel(color, 3);
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = alpha * parseChannel(color, index) + (1 - alpha) * parseChannel(backdrop, index);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(text: string, fill: string, backdrop?: string): number {
  const luminances = [getLuminance(text), getLuminance(fill, backdrop)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes 21:1 for black on white', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['dark', darkPalette],
  ['light', lightPalette],
])('%s theme', (_name, palette) => {
  const plainTextColors = [palette.text, palette.textMuted];

  it.each(SURFACES)('every text colour reaches 4.5:1 on %s', (surface) => {
    for (const color of [...plainTextColors, ...TONES.map((tone) => palette[tone].text)]) {
      expect(getContrast(color, palette[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }
  });

  it.each(TONES)('text reaches 4.5:1 on the %s tint', (tone) => {
    for (const backdrop of [palette.background, palette.surface]) {
      for (const color of [...plainTextColors, palette[tone].text]) {
        expect(getContrast(color, palette[tone].tint, backdrop)).toBeGreaterThanOrEqual(
          MIN_TEXT_CONTRAST,
        );
      }
    }
  });

  it.each(['accent', 'danger'] as const)('onAccent reaches 4.5:1 on solid %s', (tone) => {
    expect(getContrast(palette.onAccent, palette[tone].text)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
