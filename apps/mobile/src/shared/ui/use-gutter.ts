import { type Space, widths } from '@port-tally/tokens';
import { useWindowDimensions } from 'react-native';

/** The padding of screens, cards and dialogs. */
export function useGutter(): Space {
  return useWindowDimensions().width < widths.smallHandheld ? 12 : 16;
}
