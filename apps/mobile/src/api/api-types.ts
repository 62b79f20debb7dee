import type { components } from './schema.generated';

export type Schemas = components['schemas'];
export type ErrorCode = Schemas['ErrorCode'];
export type Role = Schemas['Role'];
export type Session = Schemas['Session'];
export type User = Schemas['User'];
