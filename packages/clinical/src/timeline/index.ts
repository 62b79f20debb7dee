export { type TimelineRange } from './axis';
export * from './bar-layout';
export * from './dose-steps';
export { type TimelineChart, type TimelinePeriod } from './series';
export { type TimelineTick } from './ticks';
export * from './timeline';
