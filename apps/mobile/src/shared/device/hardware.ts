import type { HandheldPorts } from '@port-tally/sync';
import { Platform } from 'react-native';
import { makerNamed } from './scanner/makers';

function modelName(): string {
  if (Platform.OS === 'android') return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  return 'Browser';
}

/** The maker of this device's built-in scanner, when it is one that we drive. */
export const scannerMaker = Platform.OS === 'android' ? makerNamed(Platform.constants.Manufacturer) : null;

export const hardware: HandheldPorts['hardware'] = {
  model: modelName(),
  scannerType: scannerMaker ? 'hardware' : 'camera',
};
