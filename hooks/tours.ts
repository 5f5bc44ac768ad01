import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DeviceSyncTime } from '@/domain/api/planning';
import type { BusinessDate, Invoice, Payment, Tour } from '@/domain/types';
import type { QueryFilter } from '@/lib/backend/types';

import { useDocumentsQuery } from './documents';
import { useUser, useWorkspace } from './services';
import { usePollingOptions } from './usePollingOptions';

export interface TourDetail {
  tour: Tour;
  invoices: Invoice[];
  payments: Payment[];
}

/** Every delegate's tours on `date`. */
export function useToursQuery(date: BusinessDate): UseQueryResult<Tour[]> {
  return useDocumentsQuery(
    { collection: 'tours', filters: [['date', '==', date]] },
    usePollingOptions(),
  );
}

export function useTourDetailQuery(tourId: string): UseQueryResult<TourDetail> {
  const { backend } = useWorkspace().dependencies;
  const filters: QueryFilter<'invoices' | 'payments'>[] = [
    ['companyId', '==', useUser().companyId],
    ['tourId', '==', tourId],
  ];
  return useQuery({
    queryKey: ['tours', tourId, 'detail'],
    async queryFn() {
      const [tour, invoicePage, paymentPage] = await Promise.all([
        backend.getDocument('tours', tourId),
        backend.queryDocuments({ collection: 'invoices', filters }),
        backend.queryDocuments({ collection: 'payments', filters }),
      ]);
      return { tour, invoices: invoicePage.documents, payments: paymentPage.documents };
    },
    ...usePollingOptions(),
  });
}

export function useDeviceSyncTimesQuery(): UseQueryResult<DeviceSyncTime[]> {
  const { backend } = useWorkspace().dependencies;
  return useQuery({
    queryKey: ['deviceSyncTimes'],
    queryFn: () => backend.callFunction('listDeviceSyncTimes', {}),
    ...usePollingOptions(),
  });
}
