export * from './attribution';
export * from './grade-periods';
export * from './grades';
export * from './inconsistencies';
export * from './toxicity';
export * from './vocabulary';
