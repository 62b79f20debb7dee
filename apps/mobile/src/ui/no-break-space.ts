export const NO_BREAK_SPACE = '\u00A0';

/** Matches `09 Jan`, `09 Jan 2027`, `Day +32` and `14:05 UTC`. */
const DATE_PATTERN = /\b\d\d [A-Z][a-z]{2}\b(?: \d{4})?|\bDay [+−]?\d|\d:\d\d UTC/g;
/** Matches `Mouth 1`, `Rash 30%` and `Stool 1,200 mL/day`. */
const FINDING_PATTERN = /\w+ \d\S*(?: (?:mg|mL|kg))?/g;

export function preventWrapping(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

export function preventDateWrapping(text: string): string {
  return text.replace(DATE_PATTERN, preventWrapping);
}

export function preventFindingWrapping(text: string): string {
  return text.replace(FINDING_PATTERN, preventWrapping);
}
