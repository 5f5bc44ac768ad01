import { useMutation, useQuery } from '@tanstack/react-query';

import type { PermissionAdapter, PermissionResult } from '@/platform/hardwareTypes';

export interface Permission {
  status: PermissionResult | 'checking' | 'unrequested';
  request(): void;
}

/** The permission is checked again when the app returns from the system's settings. */
export function usePermission(
  name: 'camera' | 'bluetooth',
  adapter: PermissionAdapter,
): Permission {
  const grantQuery = useQuery({
    queryKey: ['permission', name],
    queryFn: () => adapter.hasPermission(),
    gcTime: 0,
  });
  const requestMutation = useMutation({
    mutationFn: () => adapter.requestPermission(),
    onSettled: () => grantQuery.refetch(),
  });

  function getStatus(): Permission['status'] {
    if (grantQuery.data) return 'granted';
    if (grantQuery.isPending || requestMutation.isPending) return 'checking';
    if (requestMutation.isIdle) return 'unrequested';
    return requestMutation.data === 'blocked' ? 'blocked' : 'denied';
  }

  return { status: getStatus(), request: requestMutation.mutate };
}
