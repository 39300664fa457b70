export {
  serverKey,
  type ServerList,
  usePolling,
  useServerChange,
  useServerList,
  useServerRead,
} from './queries';
export { ChangeFailure, LiveBadge, LoadingOrFailure } from './ReadNotices';
export { ServerTable } from './ServerTable';
export { StaleBanner } from './StaleBanner';
