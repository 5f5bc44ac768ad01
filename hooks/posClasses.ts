import { countBy, sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { normalizeSearchText } from '@/domain/search';
import type { Customer, PosClass } from '@/domain/types';

import { useReplica } from './replica';

/** Every POS class, by name. */
export function usePosClasses(): PosClass[] {
  const posClasses = useReplica((replica) => replica.posClasses);
  return useMemo(
    () => sortBy([...posClasses.values()], [({ name }) => normalizeSearchText(name)]),
    [posClasses],
  );
}

/** Returns `undefined` without a `customer`, and for one whose class has been deleted. */
export function useCustomerPosClass(customer: Customer | undefined): PosClass | undefined {
  return useReplica((replica) => customer && replica.posClasses.get(customer.posClassId));
}

/** The number of customers, archived or not, by POS class id. An unused class has no entry. */
export function usePosClassCustomerCounts(): Record<string, number> {
  const customers = useReplica((replica) => replica.customers);
  return useMemo(
    () => countBy([...customers.values()], (customer) => customer.posClassId),
    [customers],
  );
}
