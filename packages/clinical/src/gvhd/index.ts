export * from './acute-grade';
export * from './acute-text';
export * from './assessment-summary';
export * from './body-regions';
export * from './chronic-criteria';
export * from './chronic-severity';
export * from './chronic-text';
export { GVHD_INPUT_LIMITS } from './input-limits';
