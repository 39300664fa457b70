export { notifier, toast } from './notifier';
export { ToastHost } from './ToastHost';
