import { QueryClient } from '@tanstack/react-query';
import { RequestError } from './http';

const MAX_RETRY_COUNT = 2;

// By default an offline browser pauses requests without a word. Failing shows the user why nothing happens.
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
