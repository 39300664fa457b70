import { LinkFault, type IndicatorLink } from './link';

export const bluetoothLink: IndicatorLink = {
  discover: () => Promise.reject(new LinkFault('unavailable')),
  connect: () => Promise.reject(new LinkFault('unavailable')),
};
