import { DAY_MS, toBusinessDate } from '@/domain/dates';
import { isInvoiceRejected } from '@/domain/invoices';
import { LIMITS } from '@/domain/limits';
import type { EpochMs } from '@/domain/types';
import type { StoredDocument } from '@/lib/backend/types';
import type { ReplicaCollectionName } from '@/stores/replica/collections';

export const HISTORY_DAYS = 60;

interface RetentionPolicy<Document> {
  /** How far back, by `updatedAt`, a first pull reads; `null` reads everything. */
  firstPullDays: number | null;
  /** `historyStart` is the server time `HISTORY_DAYS` ago. */
  isRetained(document: Document, historyStart: EpochMs): boolean;
}

const RECENT_HISTORY: RetentionPolicy<{ updatedAt: EpochMs }> = {
  firstPullDays: HISTORY_DAYS,
  isRetained: (document, historyStart) => document.updatedAt >= historyStart,
};

/** Which documents a device keeps. */
export const RETENTION_POLICIES: {
  [Name in ReplicaCollectionName]: RetentionPolicy<StoredDocument<Name>>;
} = {
  products: { firstPullDays: null, isRetained: () => true },
  posClasses: { firstPullDays: null, isRetained: (posClass) => !posClass.deleted },
  customers: { firstPullDays: null, isRetained: (customer) => !customer.deleted },
  invoices: {
    firstPullDays: HISTORY_DAYS,
    isRetained: (invoice, historyStart) =>
      invoice.updatedAt >= historyStart || isInvoiceRejected(invoice),
  },
  payments: RECENT_HISTORY,
  creditNotes: RECENT_HISTORY,
  settlements: RECENT_HISTORY,
  vans: { firstPullDays: null, isRetained: () => true },
  rejections: {
    firstPullDays: null,
    isRetained: (rejection, historyStart) =>
      rejection.updatedAt >= historyStart || rejection.status === 'open',
  },
  tours: {
    // A planned tour was last written when it was assigned, which can be long before its date.
    firstPullDays: HISTORY_DAYS + LIMITS.tourLeadDays,
    isRetained: (tour, historyStart) =>
      tour.date >= toBusinessDate(historyStart) || tour.state === 'in_progress',
  },
};

export function subtractDays(time: EpochMs, dayCount: number): EpochMs {
  return time - dayCount * DAY_MS;
}
