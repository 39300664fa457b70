export { useVoyage } from './api/voyage-calls';
export { Archive } from './ui/Archive';
export { VoyageCargo } from './ui/VoyageCargo';
export { VoyageList } from './ui/VoyageList';
export { VoyageSummary } from './ui/VoyageSummary';
