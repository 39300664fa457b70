export { failureText, toastFailure } from './failure-text';
export { handheld } from './handheld';
export { queryClient } from './query-client';
export { useLive, useLiveOnScreen } from './use-live';
