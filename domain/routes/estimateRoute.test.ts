import { estimateRoute } from './estimateRoute';

/** One degree of a great circle with a radius of 6,371 km. */
const DEGREE_M = 111_195;

function createStops(...coordinates: [lat: number | null, lng: number | null][]) {
  return coordinates.map(([lat, lng], index) => ({ customerId: `customer-${index}`, lat, lng }));
}

describe('estimateRoute', () => {
  it('sums the legs from the first stop to the last, without a return leg', () => {
    expect(estimateRoute(createStops([0, 0], [0, 1], [1, 1])).distanceM).toBe(2 * DEGREE_M);
  });

  it('assumes 30 km/h', () => {
    expect(estimateRoute(createStops([0, 0], [1, 0])).durationS).toBe(13_343);
  });

  it('shortens a degree of longitude away from the equator', () => {
    expect(estimateRoute(createStops([60, 0], [60, 1])).distanceM).toBe(55_597);
  });

  it('crosses the antimeridian', () => {
    expect(estimateRoute(createStops([0, 179.5], [0, -179.5])).distanceM).toBe(DEGREE_M);
  });

  it('skips and counts the stops that lack a coordinate', () => {
    const estimate = estimateRoute(createStops([0, 0], [null, null], [5, null], [1, 0]));

    expect(estimate).toMatchObject({ distanceM: DEGREE_M, skippedCount: 2 });
  });

  it('returns zeros for no stops', () => {
    expect(estimateRoute([])).toEqual({ distanceM: 0, durationS: 0, skippedCount: 0 });
  });
});
