import { countBy, sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { normalizeSearchText } from '@/domain/search';
import type { PosClass } from '@/domain/types';

import { useReplica } from './replica';

/** Every POS class, by name. */
export function usePosClasses(): PosClass[] {
  const posClasses = useReplica((replica) => replica.posClasses);
  return useMemo(
    () => sortBy([...posClasses.values()], [({ name }) => normalizeSearchText(name)]),
    [posClasses],
  );
}

/** The number of customers, archived or not, by POS class id. An unused class has no entry. */
export function usePosClassCustomerCounts(): Record<string, number> {
  const customers = useReplica((replica) => replica.customers);
  return useMemo(
    () => countBy([...customers.values()], (customer) => customer.posClassId),
    [customers],
  );
}
