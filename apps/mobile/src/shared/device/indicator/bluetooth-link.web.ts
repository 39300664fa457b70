import { LinkFault, type IndicatorLink } from './link';

export const bluetoothLink: IndicatorLink = {
  available: false,
  discover: () => Promise.reject(new LinkFault('unavailable')),
  connect: () => Promise.reject(new LinkFault('unavailable')),
};
