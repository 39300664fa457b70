export * from './api/failures';
export type * from './api/handheld';
export type * from './api/live';
export type * from './api/quay';
export type * from './api/queue';
export type * from './api/scanning';
export type * from './api/session';
export { createHandheld } from './handheld';
export type * from './ports';
