export { useEndShift, useHandoverOf } from './api/use-handover';
export { printAction } from './model/print-handover';
export { HandoverView } from './ui/HandoverView';
