export type { ControlSwatch, Tone } from './colours';
export * from './scales';
export * from './themes';
