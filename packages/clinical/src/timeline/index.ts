export { type TimelineRange } from './axis';
export * from './bar-layout';
export * from './dose-steps';
export { type TimelinePeriod } from './series';
export * from './timeline';
