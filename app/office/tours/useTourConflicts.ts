import type { BusinessDate, Tour } from '@/domain/types';
import { useDocumentsQuery } from '@/hooks/documents';

interface TourConflicts {
  conflictDates: BusinessDate[];
  /** Reads the server again, and rejects when that fails. */
  fetchConflictDates(): Promise<BusinessDate[]>;
}

/** Finds those of the ascending `dates` on which the delegate has a tour that is not cancelled. */
export function useTourConflicts(delegateId: string, dates: BusinessDate[]): TourConflicts {
  const toursQuery = useDocumentsQuery(
    {
      collection: 'tours',
      filters: [
        ['delegateId', '==', delegateId],
        ['date', '>=', dates[0]],
        ['date', '<=', dates[dates.length - 1]],
      ],
    },
    { enabled: delegateId !== '' && dates.length > 0 },
  );

  function listConflictDates(tours: Tour[] = []): BusinessDate[] {
    return dates.filter((date) =>
      tours.some((tour) => tour.date === date && tour.state !== 'cancelled'),
    );
  }

  return {
    conflictDates: listConflictDates(toursQuery.data),
    fetchConflictDates: async () =>
      listConflictDates((await toursQuery.refetch({ throwOnError: true })).data),
  };
}
