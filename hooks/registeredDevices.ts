import type { UseQueryResult } from '@tanstack/react-query';

import type { Device } from '@/domain/types';

import { useDocumentsQuery } from './documents';

/** Every device of the company, in no particular order. Only an admin can read them. */
export function useDevicesQuery(
  options: { refetchInterval?: number | false } = {},
): UseQueryResult<Device[]> {
  return useDocumentsQuery(
    { collection: 'devices', filters: [] },
    { ...options, isPersisted: true },
  );
}
