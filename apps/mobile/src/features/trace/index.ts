export { MovementTrace } from './ui/MovementTrace';
