import { QueryClient } from '@tanstack/react-query';

// The data is local, so being offline must not pause anything, and trying again unasked would not help.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: Infinity, structuralSharing: false },
    mutations: { networkMode: 'always' },
  },
});
