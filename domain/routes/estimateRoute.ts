import { sumBy } from 'es-toolkit';

import type { Customer } from '../types';
import { calculateDistanceM, hasCoordinates, type OptionalCoordinates } from './distance';

export const AVERAGE_SPEED_KMH = 30;
const AVERAGE_SPEED_M_PER_S = AVERAGE_SPEED_KMH / 3.6;

export interface StopLocation extends OptionalCoordinates {
  customerId: string;
}

export interface RouteEstimate {
  distanceM: number;
  durationS: number;
  /** The number of stops without coordinates. */
  skippedCount: number;
}

/** Sums the straight lines from the first stop to the last, in whole metres and seconds. */
export function estimateRoute(stops: readonly StopLocation[]): RouteEstimate {
  const locatedStops = stops.filter(hasCoordinates);
  const legs = locatedStops.map((from, index) => ({ from, to: locatedStops[index + 1] ?? from }));
  const distanceM = sumBy(legs, ({ from, to }) => calculateDistanceM(from, to));
  return {
    distanceM: Math.round(distanceM),
    durationS: Math.round(distanceM / AVERAGE_SPEED_M_PER_S),
    skippedCount: stops.length - locatedStops.length,
  };
}

/** A deleted customer has no coordinates: it is a tombstone on the server and absent in a replica. */
export function getStopLocations(
  customerIds: readonly string[],
  customersById: ReadonlyMap<string, Customer>,
): StopLocation[] {
  return customerIds.map((customerId) => {
    const customer = customersById.get(customerId);
    return customer && !customer.deleted
      ? { customerId, lat: customer.lat, lng: customer.lng }
      : { customerId, lat: null, lng: null };
  });
}
