export { useWeighForm } from './model/use-weigh-form';
export { OpenWeighingsCard } from './ui/OpenWeighingsCard';
export { SaveBar } from './ui/SaveBar';
export { TicketList } from './ui/TicketList';
export { WeighFields } from './ui/WeighFields';
