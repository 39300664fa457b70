export { useWaitingRequests } from './api/privacy-calls';
export { DeletionRequests } from './ui/DeletionRequests';
export { OwnRequests, RequestForm } from './ui/OwnRequests';
