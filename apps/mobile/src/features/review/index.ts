export { DuplicateCard } from './ui/DuplicateCard';
export { OpenShiftCard } from './ui/OpenShiftCard';
