/** `1,200` or `0.5`: thousands grouped, a leading zero and no trailing zeros. */
export function formatNumber(value: number): string {
  if (Math.abs(value) < 1000) return String(value);
  const [integerDigits = '', fractionDigits] = String(value).split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionDigits === undefined ? groupedDigits : `${groupedDigits}.${fractionDigits}`;
}

export function padWithZeros(integer: number, digitCount: number): string {
  return String(integer).padStart(digitCount, '0');
}

/** `1 patient` or `1,200 patients` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
