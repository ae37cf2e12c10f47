import { QueryClient } from '@tanstack/react-query';
import { useSession } from './session';

/**
 * For the calls that only work online. Pass it as a hook's second argument: with no provider,
 * the library loads with the screens that use it. The HTTP client does the retrying.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: Infinity },
  },
});

useSession.subscribe((state, before) => {
  if (state.account?.userId !== before.account?.userId) queryClient.clear();
});
