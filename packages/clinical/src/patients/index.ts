export * from './attention';
export * from './frequent-terms';
export * from './gvhd-due';
export * from './patient-summary';
