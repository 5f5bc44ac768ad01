import type { BusinessDate, CompanyDocument, EpochMs, MinorUnits } from './common';

export interface RouteStop {
  customerId: string;
  /** Starts at 1. */
  order: number;
}

export interface Route extends CompanyDocument {
  name: string;
  stops: RouteStop[];
  distanceM: number | null;
  durationS: number | null;
}

export const SKIP_REASONS = ['closed', 'refused', 'no_stock', 'other'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];
export type VisitOutcome = 'pending' | 'visited' | 'skipped' | 'missed';
export type TourState = 'planned' | 'in_progress' | 'completed' | 'cancelled';

export interface Visit extends RouteStop {
  id: string;
  customerName: string;
  outcome: VisitOutcome;
  skipReason: SkipReason | null;
  skipNote: string | null;
  at: EpochMs | null;
}

export interface Tour extends CompanyDocument {
  routeId: string;
  routeName: string;
  delegateId: string;
  date: BusinessDate;
  state: TourState;
  startedAt: EpochMs | null;
  endedAt: EpochMs | null;
  visits: Visit[];
  /** The sum of the tour's posted invoices. */
  salesTotal: MinorUnits;
}

/** The stop that a record was made at. Both ids are `null` outside a tour. */
export interface VisitReference {
  tourId: string | null;
  visitId: string | null;
}
