export { WitnessDialog } from './WitnessDialog';
