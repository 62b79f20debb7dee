export * from './birth-date';
export * from './calendar-date';
export * from './entry-order';
export * from './format-number';
export * from './parse-number';
export { type ParseResult } from './parse-result';
export * from './text';
export * from './time';
export * from './transplant-day';
