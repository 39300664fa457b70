import { radius, space, stroke } from '@port-tally/tokens';
import { styleHook } from '../theme';

/** A card drawn in three slices, so that a virtualised list can put rows between them. */
export const useCardSlices = styleHook(({ colours }) => {
  const sides = {
    backgroundColor: colours.card,
    borderColor: colours.cardOutline,
    borderLeftWidth: stroke.card,
    borderRightWidth: stroke.card,
  };
  return {
    top: {
      ...sides,
      borderTopWidth: stroke.card,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    title: { padding: space[16] },
    middle: sides,
    bottom: {
      ...sides,
      minHeight: radius.card,
      borderBottomWidth: stroke.card,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  };
});
