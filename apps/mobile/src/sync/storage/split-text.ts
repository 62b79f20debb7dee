/** Splits `text` into parts of at most `maxLength` UTF-16 code units, never inside a surrogate pair. */
export function splitText(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  let start = 0;
  while (start < text.length) {
    const endsInsidePair = (text.codePointAt(start + maxLength - 1) ?? 0) > 0xffff;
    const end = start + maxLength - (endsInsidePair ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}
