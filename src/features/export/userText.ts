// Embeddings, overrides, isolates and marks, which can reorder the text around them.
const BIDI_CONTROL_PATTERN = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
// Viewers break lines at VT, FF, NEL, LS and PS too, and terminals obey other control characters.
const LINE_BREAK_PATTERN = /[\p{Cc}\u2028\u2029]/u;

/**
 * Splits untrusted text into non-empty lines without control characters. Runs of spaces collapse,
 * since padding could push text to the start of a wrapped line.
 */
export function splitIntoSafeLines(text: string): string[] {
  return text
    .replace(BIDI_CONTROL_PATTERN, '')
    .replaceAll('\t', ' ')
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '');
}
