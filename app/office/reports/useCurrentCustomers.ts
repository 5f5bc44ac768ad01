import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Customer } from '@/domain/types';
import { useReplica } from '@/hooks/replica';
import { useWorkspace } from '@/hooks/services';

/** The replica's customers. It syncs on focus, so that their balances are as recent as a report. */
export function useCurrentCustomers(): ReadonlyMap<string, Customer> {
  const { sync } = useWorkspace();
  useFocusEffect(useCallback(() => void sync.runSync(), [sync]));
  return useReplica((replica) => replica.customers);
}
