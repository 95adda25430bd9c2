import { QueryClient } from '@tanstack/react-query';
import { failureStatus } from './failure';

export const queries = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 60_000,
      // Repositories can answer from the phone, so a query runs even with no network.
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && failureStatus(error) === 500,
    },
    mutations: { networkMode: 'always' },
  },
});
