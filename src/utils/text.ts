import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Keeps the first `maxLength` user-perceived characters, so that an emoji is never split. */
export function truncateGraphemes(text: string, maxLength: number): string {
  return [...splitGraphemes(text)].slice(0, maxLength).join('');
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "1 report", "2 reports" */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
