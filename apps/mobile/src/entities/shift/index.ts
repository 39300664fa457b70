export { OnShift, useShift } from './OnShift';
export { ReadyOffline } from './ReadyOffline';
export { useProgressCaption } from './use-progress-caption';
