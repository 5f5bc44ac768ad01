import { useDeviceSyncTimesQuery } from '@/hooks/tours';
import { useDelegateNameLookup } from '@/hooks/users';
import { useToday } from '@/hooks/useToday';

import { describeDeviceSync } from './tourText';

export interface DelegateStatus {
  name: string;
  deviceLabel: string | undefined;
  /** `undefined` until the sync times have loaded. */
  syncText: string | undefined;
}

/** Call it once per screen, not per row, because every caller polls the sync times. */
export function useDelegateStatusLookup(): (delegateId: string) => DelegateStatus {
  const today = useToday();
  const getDelegateName = useDelegateNameLookup();
  const devices = useDeviceSyncTimesQuery().data;
  return (delegateId) => {
    const device = devices?.find((candidate) => candidate.delegateId === delegateId);
    return {
      name: getDelegateName(delegateId),
      deviceLabel: device?.label,
      syncText: devices && describeDeviceSync(device, today),
    };
  };
}
