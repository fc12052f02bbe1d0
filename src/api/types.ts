import type { components } from './schema';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Bike = Schemas['Bike'];
export type CatalogProduct = Schemas['CatalogProduct'];
export type Chain = Schemas['Chain'];
export type ChainKind = Schemas['ChainKind'];
export type DistanceUnit = Schemas['DistanceUnit'];
export type EventKind = Schemas['EventKind'];
export type Flag = Schemas['Flag'];
export type Member = Schemas['Member'];
export type Mute = Schemas['Mute'];
export type Nickname = Schemas['Nickname'];
export type Preset = Schemas['Preset'];
export type Reminder = Schemas['Reminder'];
export type ReminderType = Schemas['ReminderType'];
export type ServiceEvent = Schemas['ServiceEvent'];
export type SyncResponse = Schemas['SyncResponse'];
