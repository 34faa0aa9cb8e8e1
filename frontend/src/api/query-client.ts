import { DAY_MS, isRefusal, type RefusalReason } from '@chairday/domain';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showToast } from '../components/ui/toast-store';
import { getErrorMessage } from '../i18n/error-messages';

/** The failures that the caller of a mutation shows by itself. Any other one appears as a toast. */
export type HandledErrors = RefusalReason[] | 'all';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: { handledErrors?: HandledErrors };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // `always` makes a request fail while offline; the default would queue it and send it later.
      queries: {
        networkMode: 'always',
        staleTime: 30_000,
        gcTime: DAY_MS,
        retry: (failureCount, error) => failureCount === 0 && isRefusal(error, 'unreachable'),
      },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _request, _result, mutation) => {
        const handledErrors = mutation.meta?.handledErrors ?? [];
        if (handledErrors === 'all' || isRefusal(error, ...handledErrors)) return;
        showToast({ message: getErrorMessage(error), isError: true });
      },
    }),
  });
}
