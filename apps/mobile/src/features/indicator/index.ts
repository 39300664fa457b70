export { IndicatorPanel } from './ui/IndicatorPanel';
export { PairingForm } from './ui/PairingForm';
