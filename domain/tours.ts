import type { BusinessDate, EpochMs, OperationOf, Tour, Visit } from './types';

export type TourOperation = OperationOf<'startTour' | 'skipVisit' | 'endTour'>;

/**
 * Returns `tour` after `operation`, or `null` when the tour's state does not permit it. Repeating
 * an operation changes nothing, so a handheld can apply its queue to a tour of any age.
 */
export function applyTourOperation(tour: Tour, operation: TourOperation): Tour | null {
  switch (operation.type) {
    case 'startTour':
      return startTour(tour, operation.createdAt);
    case 'skipVisit':
      return skipVisit(tour, operation);
    case 'endTour':
      return endTour(tour, operation.createdAt);
  }
}

/** Records an invoice or a payment at a stop. A tour that is not in progress is read-only. */
export function markStopVisited(tour: Tour, visitId: string | null, at: EpochMs): Tour {
  const visit = findVisit(tour, visitId);
  if (tour.state !== 'in_progress' || !visit || visit.outcome === 'visited') return tour;
  return replaceVisit(tour, { ...visit, outcome: 'visited', skipReason: null, skipNote: null, at });
}

export function findVisit(tour: Tour, visitId: string | null): Visit | undefined {
  return tour.visits.find((visit) => visit.id === visitId);
}

export function findNextVisit(tour: Tour): Visit | undefined {
  return tour.visits.find((visit) => visit.outcome === 'pending');
}

export function countDoneVisits(tour: Tour): number {
  return tour.visits.filter(({ outcome }) => outcome === 'visited' || outcome === 'skipped').length;
}

/** A tour of another date stays current until the delegate ends it. */
export function isCurrentTour(tour: Tour, today: BusinessDate): boolean {
  return tour.state === 'in_progress' || (tour.date === today && tour.state !== 'cancelled');
}

/** A cancelled tour also starts: the delegate started it offline, before the cancellation arrived. */
function startTour(tour: Tour, startedAt: EpochMs): Tour {
  const hasStarted = tour.state === 'in_progress' || tour.state === 'completed';
  return hasStarted ? tour : { ...tour, state: 'in_progress', startedAt };
}

function skipVisit(tour: Tour, { payload, createdAt }: OperationOf<'skipVisit'>): Tour | null {
  const visit = findVisit(tour, payload.visitId);
  if (visit?.outcome === 'visited' || visit?.outcome === 'skipped') return tour;
  if (!visit || tour.state !== 'in_progress') return null;
  return replaceVisit(tour, {
    ...visit,
    outcome: 'skipped',
    skipReason: payload.reason,
    skipNote: payload.note,
    at: createdAt,
  });
}

function endTour(tour: Tour, endedAt: EpochMs): Tour | null {
  if (tour.state === 'completed') return tour;
  if (tour.state !== 'in_progress') return null;
  const visits = tour.visits.map((visit): Visit =>
    visit.outcome === 'pending' ? { ...visit, outcome: 'missed' } : visit,
  );
  return { ...tour, state: 'completed', endedAt, visits };
}

function replaceVisit(tour: Tour, newVisit: Visit): Tour {
  return {
    ...tour,
    visits: tour.visits.map((visit) => (visit.id === newVisit.id ? newVisit : visit)),
  };
}
