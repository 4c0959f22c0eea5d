import { getStatusByTestId, type Report } from '../../../domain/report';
import { TEST_IDS } from '../../../domain/testDefinitions';
import { lightPalette as palette, type Tone } from '../../../theme/tokens';
import type { PillProps } from '../../../ui/Pill';
import {
  getSegmentPath,
  RING_CENTER,
  RING_STROKE_WIDTH,
  RING_VIEW_BOX,
} from '../../../utils/ringGeometry';
import { getLayerColor, type EvidenceFigure } from '../../results/evidenceFigures';
import { getSegmentTones } from '../../results/resultAppearance';
import { html, type Markup } from './markup';

const CHECK_PATH = 'M33 52 45 64 68 38';
const FIGURE_SCALE = 0.85;

// The icon font cannot be loaded by the print web view. Each glyph is drawn in a 12 × 12 box.
const GLYPH_PATHS: Record<Tone, string> = {
  success: 'M2 6.5 4.8 9.2 10 3',
  danger: 'M2.8 2.8 9.2 9.2M9.2 2.8 2.8 9.2',
  warning: 'M2.5 6h7',
  neutral: 'M6 2.5a3.5 3.5 0 1 0 .01 0',
  accent: '',
};

function renderSegments(colors: string[]): Markup[] {
  return colors.map(
    (color, index) => html`<path d="${getSegmentPath(index, colors.length)}" stroke="${color}" />`,
  );
}

export function renderBrandMark(): Markup {
  return html`<svg class="mark" viewBox="${RING_VIEW_BOX}" stroke-width="10" aria-hidden="true">
    ${renderSegments(TEST_IDS.map(() => palette.accent.text))}
    <path d="${CHECK_PATH}" stroke="${palette.text}" />
  </svg>`;
}

function getSegmentColor(tone: Tone | null): string {
  if (!tone) return palette.border;
  // The success and danger fills print as the same grey.
  return tone === 'danger' ? palette.danger.text : palette[tone].fill;
}

export function renderRing({ results, passed, plannedTestIds }: Report): Markup {
  const colors = getSegmentTones(getStatusByTestId(results)).map(getSegmentColor);
  return html`<svg class="ring" viewBox="${RING_VIEW_BOX}" stroke-width="${RING_STROKE_WIDTH}">
    ${renderSegments(colors)}
    <text class="ring-value" x="${RING_CENTER}" y="51">${passed}/${plannedTestIds.length}</text>
    <text class="ring-caption" x="${RING_CENTER}" y="67">passed</text>
  </svg>`;
}

export function renderPill({ label, tone }: Required<PillProps>): Markup {
  // A failure is the only solid pill, so that it stands out in greyscale too.
  const isSolid = tone === 'danger';
  const color = isSolid ? palette.onAccent : palette[tone].text;
  const background = isSolid ? palette[tone].text : palette[tone].tint;
  return html`<span class="pill" style="color: ${color}; background: ${background}">
    <svg viewBox="0 0 12 12" stroke="${color}" stroke-width="1.6" aria-hidden="true">
      <path d="${GLYPH_PATHS[tone]}" />
    </svg>
    ${label}
  </span>`;
}

export function renderFigure({ width, height, layers, label }: EvidenceFigure): Markup {
  const paths = layers.map((layer) => {
    const color = getLayerColor(layer, palette);
    return html`<path
      d="${layer.path}"
      fill="${color}"
      stroke="${color}"
      stroke-width="${layer.strokeWidth}"
    />`;
  });
  return html`<svg
    role="img"
    aria-label="${label}"
    viewBox="0 0 ${width} ${height}"
    width="${width * FIGURE_SCALE}"
    height="${height * FIGURE_SCALE}"
  >
    ${paths}
  </svg>`;
}
