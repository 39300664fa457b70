export { shiftAction } from './model/shift-action';
export { useShiftChoice } from './model/use-shift-choice';
export { LastHandoverCard } from './ui/LastHandoverCard';
export { OpenShiftCard } from './ui/OpenShiftCard';
export { StaleChoiceBanner } from './ui/StaleChoiceBanner';
export { VoyageChoice } from './ui/VoyageChoice';
