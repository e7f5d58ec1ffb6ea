import escapeHtml from 'escape-html';

/** Markup that is safe to embed. Plain strings are always escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

export type HtmlContent = Html | string | number | null | false | HtmlContent[];

/** A template tag that escapes every interpolated value, so that a driver's text stays text. */
export function markup(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  const parts = literals.map((literal, index) => literal + renderContent(values[index] ?? null));
  return new Html(parts.join(''));
}

function renderContent(content: HtmlContent): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(renderContent).join('');
  return content === null || content === false ? '' : escapeHtml(String(content));
}
