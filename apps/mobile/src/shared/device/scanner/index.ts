import { hardware } from '../hardware';

export type { ScannedCode } from './scanned-code';
export { allowScanner, pullTrigger } from './scanners';
export { useScanner, useStrayScans } from './use-scanner';

export const scannerSource = hardware.scannerType;
