export { LineStatus } from './LineStatus';
export { showManifest, showVoyage } from './show-voyage';
export { VoyageBars } from './VoyageBars';
export { VoyageStatus } from './VoyageStatus';
export { expectedCargo, formatAmount, progressText, voyageCaption } from './voyage-words';
