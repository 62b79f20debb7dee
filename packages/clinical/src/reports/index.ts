export * from './event-tally';
export * from './gvhd-tally';
export * from './report-patient';
export * from './report-text';
export * from './sdtm-terms';
