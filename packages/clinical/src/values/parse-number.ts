import { formatCount, formatNumber } from './format-number';
import { acceptValue, type ParseResult, rejectValue } from './parse-result';

/** What a number field accepts. Both bounds are inclusive; `decimalPlaces` is 0 for a whole number. */
export interface NumberLimits {
  minimum: number;
  maximum: number;
  decimalPlaces: number;
}

interface Digits {
  integerDigits: string;
  fractionDigits: string;
}

/** `1200`, `1.6`, `1,6`, `.5` or `5.` */
const UNGROUPED_PATTERN = /^(?=.?\d)(\d*)(?:[.,](\d*))?$/;
/** `1,200`, `1 200` or `1.200,5`: one separator between the groups, and a different one as the decimal mark. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** `1,200`, which is 1200 to some readers and 1.2 to others. */
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
/** `1.500`. Its trailing zero suggests a thousands separator, which `1.125` does not. */
const AMBIGUOUS_POINT_PATTERN = /^[1-9]\d{0,2}\.\d\d0$/;

/** Reads a typed number, with a point or a comma as the decimal mark. Blank text is null, never zero. */
export function parseNumber(text: string, limits: NumberLimits): ParseResult<number | null> {
  const trimmedText = text.trim().replace(/\s+/g, ' ');
  if (trimmedText === '') return acceptValue(null);
  if (/^[-−]/.test(trimmedText)) return rejectValue(describeRange(limits));
  if (/[^\d., ]/.test(trimmedText)) return rejectValue('Enter only the number, with no letters or symbols.');

  const isWholeNumberField = limits.decimalPlaces === 0;
  if (!isWholeNumberField && isAmbiguousDecimal(trimmedText, limits)) {
    const decimalReading = Number(trimmedText.replace(',', '.'));
    const wholeReading = trimmedText.replace(/[.,]/, '');
    return rejectValue(`${trimmedText} can be read two ways. Enter ${decimalReading} or ${wholeReading}.`);
  }

  // `1.125` matches both patterns: it is 1125 where only whole numbers are valid, and a decimal elsewhere.
  const digits = isWholeNumberField
    ? (splitGroupedDigits(trimmedText) ?? splitUngroupedDigits(trimmedText))
    : (splitUngroupedDigits(trimmedText) ?? splitGroupedDigits(trimmedText));
  if (digits === null) return rejectValue('Enter one number. Check its spaces, points and commas.');

  if (/[1-9]/.test(digits.fractionDigits.slice(limits.decimalPlaces))) {
    return rejectValue(
      isWholeNumberField
        ? 'Enter a whole number.'
        : `Use at most ${formatCount(limits.decimalPlaces, 'decimal place')}.`,
    );
  }

  const value = Number(`${digits.integerDigits}.${digits.fractionDigits}`);
  return isWithinBounds(value, limits) ? acceptValue(value) : rejectValue(describeRange(limits));
}

/** False for NaN. */
export function isWithinBounds(value: number, { minimum, maximum }: NumberLimits): boolean {
  return value >= minimum && value <= maximum;
}

function isAmbiguousDecimal(text: string, limits: NumberLimits): boolean {
  if (AMBIGUOUS_COMMA_PATTERN.test(text)) return true;
  return AMBIGUOUS_POINT_PATTERN.test(text) && isWithinBounds(Number(text.replace('.', '')), limits);
}

function splitUngroupedDigits(text: string): Digits | null {
  const match = UNGROUPED_PATTERN.exec(text);
  if (match === null) return null;
  const [, integerDigits = '', fractionDigits = ''] = match;
  return { integerDigits, fractionDigits };
}

function splitGroupedDigits(text: string): Digits | null {
  const match = GROUPED_PATTERN.exec(text);
  if (match === null) return null;
  const [, groupedDigits = '', , fractionDigits = ''] = match;
  return { integerDigits: groupedDigits.replace(/\D/g, ''), fractionDigits };
}

function describeRange({ minimum, maximum }: NumberLimits): string {
  return `Enter a number from ${formatNumber(minimum)} to ${formatNumber(maximum)}.`;
}
