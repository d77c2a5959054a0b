import { QueryClient } from '@tanstack/react-query';
import { boundUnusedQueries } from './bound-queries';

// The data is local, so being offline must not pause anything, and trying again unasked would not help.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: Infinity, structuralSharing: false },
    mutations: { networkMode: 'always' },
  },
});

/** The reads of about ten screens. */
const UNUSED_QUERIES = 150;
boundUnusedQueries(queryClient.getQueryCache(), UNUSED_QUERIES);
