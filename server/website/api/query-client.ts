import { MutationCache, QueryClient } from '@tanstack/react-query';
import { getErrorCode } from './api-error.ts';

// With the default network mode, a request made offline would wait without telling the user.
const defaultOptions = {
  queries: {
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: (failureCount: number, error: unknown) => failureCount < 1 && getErrorCode(error) === undefined,
  },
  mutations: { networkMode: 'always' },
} as const;

/** Holds the session and whatever belongs to no company. */
export const accountQueryClient = new QueryClient({ defaultOptions });

/** Holds one company's data. Every successful mutation refetches the queries that are on screen. */
export function createCompanyQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions,
    mutationCache: new MutationCache({ onSuccess: () => void queryClient.invalidateQueries() }),
  });
  return queryClient;
}
