import { splitGraphemes } from 'unicode-segmenter/grapheme';

/**
 * Limits an edit to `maxLength` user-perceived characters by shortening the inserted text, so
 * that neither an emoji is split nor text after the cursor is lost.
 */
export function limitEdit(previousText: string, nextText: string, maxLength: number): string {
  const previous = [...splitGraphemes(previousText)];
  const next = [...splitGraphemes(nextText)];
  if (next.length <= maxLength) return nextText;

  const prefixLength = countCommonPrefix(previous, next);
  const suffixLength = countCommonPrefix(
    previous.slice(prefixLength).reverse(),
    [...next].reverse(),
  );
  const suffix = next.slice(next.length - suffixLength);
  return [...next.slice(0, maxLength - suffixLength), ...suffix].join('');
}

function countCommonPrefix(shorter: string[], longer: string[]): number {
  const mismatchIndex = shorter.findIndex((grapheme, index) => grapheme !== longer[index]);
  return mismatchIndex === -1 ? shorter.length : mismatchIndex;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "1 report", "2 reports" */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
