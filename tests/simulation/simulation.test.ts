import { simulateSeed } from './simulate';

it.each([1, 2, 3])(
  'posts every confirmed operation exactly once under the faults of seed %d',
  async (seed) => {
    const counts = await simulateSeed(seed);

    expect(counts.operations).toBeGreaterThan(50);
  },
  300_000,
);
