import { AppError } from '@/domain/errors';
import { findVisit } from '@/domain/tours';
import type { OperationPayloads, Tour, TourState } from '@/domain/types';

import type { DelegateWorkspace } from '../workspace';
import { recordOperation } from './recordOperation';

export function startTour(workspace: DelegateWorkspace, tourId: string): Promise<void> {
  return recordOperation(workspace, () => {
    const tour = getTourInState(workspace, tourId, ['planned', 'in_progress']);
    return tour.state === 'planned' ? { type: 'startTour', payload: { tourId } } : null;
  });
}

export function skipVisit(
  workspace: DelegateWorkspace,
  payload: OperationPayloads['skipVisit'],
): Promise<void> {
  return recordOperation(workspace, () => {
    const tour = getTourInState(workspace, payload.tourId, ['in_progress']);
    return findVisit(tour, payload.visitId)?.outcome === 'pending'
      ? { type: 'skipVisit', payload }
      : null;
  });
}

export function endTour(workspace: DelegateWorkspace, tourId: string): Promise<void> {
  return recordOperation(workspace, () => {
    const tour = getTourInState(workspace, tourId, ['in_progress', 'completed']);
    return tour.state === 'in_progress' ? { type: 'endTour', payload: { tourId } } : null;
  });
}

function getTourInState(
  { delegate }: DelegateWorkspace,
  tourId: string,
  expectedStates: TourState[],
): Tour {
  const tour = delegate.projection.getState().tours.get(tourId);
  if (!tour || !expectedStates.includes(tour.state)) {
    throw new AppError(
      'invalidTourState',
      `Invalid tour state: tourId=${tourId}, state=${tour?.state}, expected=${expectedStates.join('|')}`,
    );
  }
  return tour;
}
