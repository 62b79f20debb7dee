/** Parses `text`, the value of the command-line option `--<optionName>`. */
export function parsePositiveInteger(optionName: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new Error(`--${optionName} is "${text}"; expected a positive integer`);
  return Number(text);
}
