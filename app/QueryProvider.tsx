import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { showToast } from '@/components/ui';
import { getErrorCode, isAccessErrorCode } from '@/domain/errors';
import { useServices } from '@/hooks/services';
import { getErrorText } from '@/lib/errorText';
import type { AppServices } from '@/services/appServices';

/** Provides a query cache that is discarded on unmount, so no data outlives its session. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [queryClient] = useState(() => createQueryClient(services));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function createQueryClient({ platform, session }: AppServices): QueryClient {
  function handleFailure(error: unknown): void {
    const code = getErrorCode(error);
    if (code === 'unexpected') platform.reportError(error, 'request');
    // A sync finds out whether access has ended, and signs the user out if it has.
    const state = session.store.getState();
    if (state.status === 'signedIn' && (code === 'forbidden' || isAccessErrorCode(code)))
      void state.workspace.sync.runSync();
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: handleFailure }),
    mutationCache: new MutationCache({
      onError(error) {
        handleFailure(error);
        showToast({ tone: 'danger', title: getErrorText(error) });
      },
    }),
    // By default react-query pauses while offline; the app shows the failure instead.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
