export { QuayStack } from './QuayStack';
