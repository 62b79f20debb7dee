export * from './courses';
export * from './dose-text';
export * from './drug-names';
export * from './vocabulary';
