import { RequestFailure } from '@port-tally/sync';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { watchForeground } from '@/shared/device/foreground';

// Polling stops in the background, on a phone as in a browser.
focusManager.setEventListener(watchForeground);

function worthRepeating(failures: number, failure: Error): boolean {
  return failures === 0 && failure instanceof RequestFailure && failure.kind === 'unavailable';
}

export const queryClient = new QueryClient({
  // With no network our client fails at once, which a screen can explain; a paused call only spins.
  defaultOptions: {
    queries: { networkMode: 'always', retry: worthRepeating },
    mutations: { networkMode: 'always' },
  },
});
