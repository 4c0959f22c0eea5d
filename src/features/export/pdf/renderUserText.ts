import { splitIntoSafeLines } from '../userText';
import { html, type Markup } from './markup';

/** A quotation with one paragraph per line, each in its own direction; `null` for blank text. */
export function renderUserText(text: string): Markup | null {
  const paragraphs = splitIntoSafeLines(text).map((line) => html`<p dir="auto">${line}</p>`);
  if (paragraphs.length === 0) return null;
  return html`<blockquote class="user-text">${paragraphs}</blockquote>`;
}
