export { DuplicateCard } from './ui/DuplicateCard';
export { OtherShiftCard } from './ui/OtherShiftCard';
