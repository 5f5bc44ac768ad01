import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getProjectedBalance, type Projection } from '@/domain/projection';
import type { Customer, InvoiceDraft, MinorUnits, Rejection } from '@/domain/types';
import type { QueueEntry } from '@/stores/queue/queueStorage';

import { useReplica } from './replica';
import { useDelegateWorkspace } from './services';

/** `selectValue` must return a stored value or a primitive, not a new object or array. */
export function useProjection<Value>(selectValue: (projection: Projection) => Value): Value {
  return useStore(useDelegateWorkspace().delegate.projection, selectValue);
}

/** The customer's balance, including the delegate's unsynced sales and payments; 0 without one. */
export function useProjectedBalance(customer: Customer | undefined): MinorUnits {
  return useProjection((projection) => (customer ? getProjectedBalance(projection, customer) : 0));
}

export function useDrafts<Value>(
  selectValue: (draftsById: Record<string, InvoiceDraft>) => Value,
): Value {
  return useStore(useDelegateWorkspace().delegate.drafts.store, (state) =>
    selectValue(state.draftsById),
  );
}

export function useQueueEntries(): QueueEntry[] {
  return useStore(useDelegateWorkspace().delegate.queue.store, (queue) => queue.entries);
}

export function useOpenRejections(): Rejection[] {
  const rejections = useReplica((replica) => replica.rejections);
  return useMemo(
    () => [...rejections.values()].filter((rejection) => rejection.status === 'open'),
    [rejections],
  );
}
