export { useNotices } from './model/use-notices';
export { ConnectionBanner } from './ui/ConnectionBanner';
export { QueueButton } from './ui/QueueButton';
export { QueueItemCard } from './ui/QueueItemCard';
