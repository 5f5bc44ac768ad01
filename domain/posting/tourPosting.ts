import { applyTourOperation, findVisit, markStopVisited, type TourOperation } from '../tours';
import type { EpochMs, VisitReference } from '../types';
import { findOwnDocument, type Ledger } from './ledger';
import { EMPTY_SUBJECT, flagOperation, rejectOperation } from './reviewItems';

export function postTourOperation(ledger: Ledger, operation: TourOperation): void {
  const tour = findOwnDocument(ledger, ledger.tours, operation.payload.tourId);
  if (!tour) {
    rejectOperation(ledger, operation, {
      kind: 'tour',
      code: 'unknownRecord',
      subject: EMPTY_SUBJECT,
    });
    return;
  }

  const subject = { ...EMPTY_SUBJECT, tourId: tour.id };
  const updatedTour = applyTourOperation(tour, operation);
  if (!updatedTour) {
    rejectOperation(ledger, operation, { kind: 'tour', code: 'tourNotInProgress', subject });
    return;
  }
  ledger.tours.set(updatedTour);
  if (tour.state === 'cancelled')
    flagOperation(ledger, operation, 'startedAfterCancellation', subject);
}

/** Returns true for a record outside a tour, or at its customer's stop on the delegate's own tour. */
export function isKnownStop(
  ledger: Ledger,
  record: VisitReference & { customerId: string },
): boolean {
  if (record.tourId === null) return record.visitId === null;
  const tour = findOwnDocument(ledger, ledger.tours, record.tourId);
  return tour !== undefined && findVisit(tour, record.visitId)?.customerId === record.customerId;
}

export function recordVisit(
  ledger: Ledger,
  { tourId, visitId }: VisitReference,
  at: EpochMs,
): void {
  const tour = findOwnDocument(ledger, ledger.tours, tourId);
  if (tour) ledger.tours.set(markStopVisited(tour, visitId, at));
}
