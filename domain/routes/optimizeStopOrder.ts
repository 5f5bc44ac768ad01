import { partition } from 'es-toolkit';

import { calculateDistanceM, hasCoordinates, type OptionalCoordinates } from './distance';
import { estimateRoute, type StopLocation } from './estimateRoute';
import type { DistanceMatrix } from './path';
import { findShortPath } from './pathSearch';

/** A last node at distance 0 from every stop, which lets the route end at any of them. */
const OPEN_END: OptionalCoordinates = { lat: null, lng: null };

/**
 * Returns `stops` in a short order: the first stays first, and the others without coordinates come
 * last. The result is deterministic and never longer than the input order.
 */
export function optimizeStopOrder<Stop extends StopLocation>(stops: readonly Stop[]): Stop[] {
  const [locatedStops, unlocatedStops] = partition(stops.slice(1), (stop): boolean =>
    hasCoordinates(stop),
  );
  const inputOrder = [...stops.slice(0, 1), ...locatedStops];
  if (locatedStops.length < 2) return [...inputOrder, ...unlocatedStops];

  const nodes = findShortPath(createDistanceMatrix([...inputOrder, OPEN_END]));
  const foundOrder = nodes.slice(0, -1).map((node) => inputOrder[node] as Stop);
  const isShorter = estimateRoute(foundOrder).distanceM < estimateRoute(inputOrder).distanceM;
  return [...(isShorter ? foundOrder : inputOrder), ...unlocatedStops];
}

/** A point without coordinates is at distance 0 from every other point. */
function createDistanceMatrix(points: OptionalCoordinates[]): DistanceMatrix {
  return points.map((from) =>
    points.map((to) =>
      hasCoordinates(from) && hasCoordinates(to) ? Math.round(calculateDistanceM(from, to)) : 0,
    ),
  );
}
