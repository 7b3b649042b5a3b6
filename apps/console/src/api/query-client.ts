import { QueryClient } from '@tanstack/react-query';
import { RequestError } from './http';

const MAX_RETRY_COUNT = 2;

// The default `networkMode` pauses requests silently while offline. With `always` they fail, and the page shows why.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 30_000,
      retry: (retryCount, error) => !(error instanceof RequestError) && retryCount < MAX_RETRY_COUNT,
    },
    mutations: { networkMode: 'always' },
  },
});
