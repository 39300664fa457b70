export { isCountedCargo, isCountedLine, scanCaption, scanLabel } from './cargo-words';
export { EntryDialog } from './EntryDialog';
export { LineCard, LineProgress, LineSummary } from './LineCard';
export { LineMatches, LineSearchField } from './LineSearch';
export { openScanDetail } from './open-scan-detail';
export { ScanCard } from './ScanCard';
export { ScanCode, STANDING_LOOKS, standingOf, SyncBadge } from './ScanParts';
export { parseQuantity, QuantityField, StepperField } from './StepperField';
export { StrayScans, useTriggerRefused } from './trigger';
