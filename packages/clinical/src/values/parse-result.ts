/** The outcome of reading typed text. `message` is shown at the field and says how to fix the value. */
export type ParseResult<Value> = { isValid: true; value: Value } | { isValid: false; message: string };

export function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { isValid: true, value };
}

export function rejectValue(message: string): ParseResult<never> {
  return { isValid: false, message };
}
