/** Markup that `html` inserts as it is. Construct one directly only from a constant. */
export class Html {
  constructor(readonly markup: string) {}
}

/** Null and false render nothing, as in JSX. */
export type HtmlContent = Html | string | number | null | false | readonly HtmlContent[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function toMarkup(content: HtmlContent): string {
  if (content === null || content === false) return '';
  if (content instanceof Html) return content.markup;
  return typeof content === 'object' ? content.map(toMarkup).join('') : escapeText(String(content));
}

/** A template tag that escapes every interpolated value, in text and in quoted attributes, unless it is `Html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return new Html(
    literals.reduce((markup, literal, index) => markup + toMarkup(values[index - 1] ?? null) + literal),
  );
}
