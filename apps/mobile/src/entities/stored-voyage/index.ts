export { formatAmount, lineCode } from './cargo-words';
export { CargoCode, LineStatus } from './LineParts';
export { showVoyage } from './show-voyage';
export { VoyageBars } from './VoyageBars';
