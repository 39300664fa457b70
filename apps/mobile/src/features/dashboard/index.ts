export { useDashboard } from './api/dashboard-calls';
export { useFeed } from './api/use-feed';
export { DashboardBoard } from './ui/DashboardBoard';
