export { formatAmount } from './cargo-words';
export { CargoCode, LineStatus } from './LineParts';
export { showManifest, showVoyage } from './show-voyage';
export { VoyageBars } from './VoyageBars';
export { VoyageStatus } from './VoyageStatus';
