import { mean, minBy, range, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { SeededRandom } from '@/dev/seed/random';

import { calculateDistanceM, type Coordinates } from './distance';
import { estimateRoute } from './estimateRoute';
import { optimizeStopOrder } from './optimizeStopOrder';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 25 };

const stopsArbitrary = fc
  .array(
    fc.record({
      lat: fc.option(fc.integer({ min: -90, max: 90 })),
      lng: fc.integer({ min: -180, max: 180 }),
    }),
  )
  .map((points) => points.map((point, index) => ({ customerId: `${index}`, ...point })));

/** Returns stops on the equator; `null` is a stop without coordinates. */
function createLineStops(longitudes: (number | null)[]) {
  return longitudes.map((lng, index) => ({ customerId: `${index}`, lat: 0, lng }));
}

function optimizeLongitudes(longitudes: (number | null)[]) {
  return optimizeStopOrder(createLineStops(longitudes)).map((stop) => stop.lng);
}

function createCityStops(stopCount: number, seed: number) {
  const random = new SeededRandom(seed);
  return range(stopCount).map((index) => ({
    customerId: `${index}`,
    lat: 21.5 + random.getInteger(0, 20_000) / 100_000,
    lng: 39.1 + random.getInteger(0, 20_000) / 100_000,
  }));
}

/** Tries every order of `points`. */
function calculateOptimumM(start: Coordinates, points: Coordinates[]): number {
  const distances = points.map((next) => {
    const otherPoints = points.filter((point) => point !== next);
    return calculateDistanceM(start, next) + calculateOptimumM(next, otherPoints);
  });
  return points.length === 0 ? 0 : Math.min(...distances);
}

function calculateNearestNeighborM(start: Coordinates, points: Coordinates[]): number {
  const next = minBy(points, (point) => calculateDistanceM(start, point));
  if (!next) return 0;
  const otherPoints = points.filter((point) => point !== next);
  return calculateDistanceM(start, next) + calculateNearestNeighborM(next, otherPoints);
}

describe('optimizeStopOrder', () => {
  it('keeps the first stop first, even when another start is shorter', () => {
    expect(optimizeLongitudes([2, 9, 1, 5])).toEqual([2, 1, 5, 9]);
  });

  it('moves stops without coordinates to the end', () => {
    expect(optimizeLongitudes([0, null, 2, 1])).toEqual([0, 1, 2, null]);
  });

  it('keeps a first stop without coordinates first', () => {
    expect([
      [null, 1, 2, 3],
      [null, 3, 2, 1],
    ]).toContainEqual(optimizeLongitudes([null, 2, 3, 1]));
  });

  it('keeps the input order when no other order is shorter', () => {
    const stops = createLineStops([0, 1, 1, 1, 2]);

    expect(optimizeStopOrder(stops)).toEqual(stops);
  });

  it('returns the same order on every call', () => {
    const stops = createCityStops(60, 1);

    expect(optimizeStopOrder(stops)).toEqual(optimizeStopOrder(stops));
  });

  it('returns every stop exactly once', () => {
    const property = fc.property(stopsArbitrary, (stops) => {
      expect(sortBy(optimizeStopOrder(stops), [(stop) => Number(stop.customerId)])).toEqual(stops);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never returns an order that is longer than the input', () => {
    const property = fc.property(stopsArbitrary, (stops) => {
      const { distanceM } = estimateRoute(optimizeStopOrder(stops));
      expect(distanceM).toBeLessThanOrEqual(estimateRoute(stops).distanceM);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(range(1, 11))('equals an exhaustive search of 8 stops: seed=%i', (seed) => {
    const stops = createCityStops(8, seed);

    const { distanceM } = estimateRoute(optimizeStopOrder(stops));

    expect(distanceM).toBe(Math.round(calculateOptimumM(stops[0], stops.slice(1))));
  });

  it('is on average at least 12 % shorter than nearest neighbor at 100 stops', () => {
    const ratios = range(1, 11).map((seed) => {
      const stops = createCityStops(100, seed);
      const { distanceM } = estimateRoute(optimizeStopOrder(stops));
      return distanceM / calculateNearestNeighborM(stops[0], stops.slice(1));
    });

    expect(mean(ratios)).toBeLessThanOrEqual(0.88);
  });
});
