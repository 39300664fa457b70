export { AppRoot } from './AppRoot';
export { Guard } from './Guard';
export { ScreenStack } from './ScreenStack';
