/** Markup that `html` inserts as it is. Construct one directly only from a constant. */
export class Html {
  constructor(readonly markup: string) {}
}

/** Null and false render nothing, as in JSX. */
export type HtmlContent = Html | string | number | null | false | readonly HtmlContent[];

const SPECIAL_CHARACTER = /[&<>"']/;
const SPECIAL_CHARACTERS = new RegExp(SPECIAL_CHARACTER, 'g');

function escapeText(text: string): string {
  return text.replace(SPECIAL_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`);
}

// A long summary has tens of thousands of values, and without a JIT an iterator costs more than an index.
function toMarkup(content: HtmlContent | undefined): string {
  if (typeof content === 'string') return SPECIAL_CHARACTER.test(content) ? escapeText(content) : content;
  if (typeof content === 'number') return `${content}`;
  if (!content) return '';
  if (content instanceof Html) return content.markup;

  // join() would copy the text again at each level of nesting.
  let markup = '';
  for (let index = 0; index < content.length; index += 1) markup += toMarkup(content[index]);
  return markup;
}

/** A template tag that escapes every interpolated value, in text and in quoted attributes, unless it is `Html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  let markup = literals[0] ?? '';
  for (let index = 0; index < values.length; index += 1) {
    markup += toMarkup(values[index]) + literals[index + 1];
  }
  return new Html(markup);
}

/** For an element that every row repeats: the renderer escapes its content as `html` does, and is faster. */
export function createElementRenderer(
  tagName: 'div' | 'span' | 'td',
  className?: string,
): (content: HtmlContent) => Html {
  const startTag = className === undefined ? `<${tagName}>` : `<${tagName} class="${escapeText(className)}">`;
  const endTag = `</${tagName}>`;
  return (content) => new Html(startTag + toMarkup(content) + endTag);
}

/** Copies `parts` into one flat string, so that the garbage collector need not keep their many small pieces. */
export function joinHtml(parts: readonly Html[]): Html {
  return new Html(parts.map((part) => part.markup).join(''));
}
