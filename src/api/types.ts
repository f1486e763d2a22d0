import type { components } from './schema';

export type Schemas = components['schemas'];

export type Command = Schemas['Command'];
export type Problem = Schemas['Problem'];
export type Station = Schemas['Station'];
export type Unit = Schemas['Unit'];
export type User = Schemas['User'];
export type Role = NonNullable<User['role']>;
