export { DriverChips } from './ui/DriverChips';
export { DriverDialog } from './ui/DriverDialog';
