/** Markup that `html` inserts as it is. Construct one directly only from a constant. */
export class Html {
  constructor(readonly markup: string) {}
}

/** Null and false render nothing, as in JSX. */
export type HtmlContent = Html | string | number | null | false | readonly HtmlContent[];

const SPECIAL_CHARACTERS = /[&<>"']/g;

function escapeText(text: string): string {
  if (text.search(SPECIAL_CHARACTERS) === -1) return text;
  return text.replace(SPECIAL_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`);
}

function toMarkup(content: HtmlContent): string {
  if (typeof content === 'string') return escapeText(content);
  if (typeof content === 'number') return String(content);
  if (content === null || content === false) return '';
  if (content instanceof Html) return content.markup;

  // join() would copy the text again at each level of nesting.
  let markup = '';
  for (const element of content) markup += toMarkup(element);
  return markup;
}

/** A template tag that escapes every interpolated value, in text and in quoted attributes, unless it is `Html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return new Html(
    literals.reduce((markup, literal, index) => markup + toMarkup(values[index - 1] ?? null) + literal),
  );
}
