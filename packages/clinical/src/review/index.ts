export * from './sae-deadline';
export * from './signature-state';
