import type { PhonePlatform } from '../../../domain/deviceSnapshot';
import { lightPalette as palette } from '../../../theme/tokens';
import type { Markup } from './markup';

// On iOS the print call sets the margins, and this rule would double them.
const ANDROID_PAGE_RULE = '@page { margin: 36pt; }';

const RULES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 12px/16px -apple-system, Roboto, sans-serif;
  color: ${palette.text};
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
svg { flex: none; fill: none; stroke-linecap: round; stroke-linejoin: round; }
section, footer, table { margin-top: 16px; }
section, footer, tr, .status-table { break-inside: avoid; page-break-inside: avoid; }
h2, dt, thead th, .label {
  font-size: 10px;
  font-weight: 600;
  letter-spacing: 0.5px;
  text-transform: uppercase;
  color: ${palette.textMuted};
}
.muted { color: ${palette.textMuted}; }
.user-text { overflow: hidden; }

header { display: flex; align-items: center; }
.mark { width: 24px; height: 24px; margin-right: 8px; }
.brand { flex: 1; font-size: 18px; font-weight: 600; color: ${palette.accent.text}; }

.summary { display: flex; align-items: center; }
.summary > div { flex: 1; min-width: 0; }
h1 { margin: 4px 0; font-size: 26px; line-height: 34px; font-weight: 600; letter-spacing: -0.4px; }
.ring { width: 104px; height: 104px; margin-right: 22px; text-anchor: middle; }
.ring-value { font-size: 22px; font-weight: 600; fill: ${palette.text}; }
.ring-caption { font-size: 11px; fill: ${palette.textMuted}; }

.pill {
  display: inline-flex;
  align-items: center;
  padding: 2px 9px 2px 7px;
  border-radius: 10px;
  font-size: 11px;
  font-weight: 600;
  white-space: nowrap;
  vertical-align: top;
}
.summary .pill { margin-right: 4px; }
.pill svg { width: 11px; height: 11px; margin-right: 4px; }

dl {
  display: grid;
  grid-template-columns: 25% 17% 26% 1fr;
  gap: 10px 12px;
  padding: 14px 16px;
  border-radius: 10px;
  background: ${palette.background};
}
dd { font-weight: 600; }

table { width: 100%; table-layout: fixed; border-collapse: collapse; }
th, td { padding: 9px 8px 7px 0; text-align: left; vertical-align: top; }
th, td { border-bottom: 1px solid ${palette.border}; }
tbody th { font-weight: 600; }
td .pill { margin-top: -2px; }
.test-column { width: 88px; }
.result-column { width: 88px; }
.method-column { width: 132px; }
.time-column { width: 66px; padding-right: 0; text-align: right; }
.item-column { width: 176px; }
.answer-column { width: 132px; }
.status-table tbody th, .status-table tbody td { padding: 7px 8px 4px 0; }
.evidence { display: flex; align-items: flex-start; }
.evidence > svg { margin: 0 12px 2px 0; }
.evidence > div { flex: 1; min-width: 0; }
.evidence.stacked { flex-direction: column-reverse; }
.evidence.stacked > div { flex: none; width: 100%; margin-bottom: 2px; }
blockquote { margin-top: 3px; padding-left: 8px; border-left: 2px solid ${palette.neutral.border}; }

footer { font-size: 10px; line-height: 14px; color: ${palette.textMuted}; }
`;

export function getStyles(platform: PhonePlatform): Markup {
  return { source: platform === 'android' ? ANDROID_PAGE_RULE + RULES : RULES };
}
