/** `1,200` or `0.5`: thousands grouped, a leading zero and no trailing zeros. */
export function formatNumber(value: number): string {
  const [integerDigits = '', fractionDigits] = String(value).split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionDigits === undefined ? groupedDigits : `${groupedDigits}.${fractionDigits}`;
}

/** `1 patient` or `1,200 patients` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
