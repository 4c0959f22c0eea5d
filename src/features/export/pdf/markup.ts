import { escape } from 'html-escaper';

/** HTML that is safe to insert as it is. */
export type Markup = { source: string };

type Content = Markup | string | number | null | Content[];

function serializeContent(content: Content): string {
  if (content === null) return '';
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return typeof content === 'object' ? content.source : escape(String(content));
}

/** A template tag that escapes every inserted value except other `Markup`. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeContent(values[index] ?? null));
  return { source: parts.join('') };
}
