/** `npm run simulate -- [--first-seed=N] [--seeds=N]` */
import { chunk, range } from 'es-toolkit';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';

import { clearFirestore } from '@/dev/emulators/clearFirestore';

import { simulateSeed } from './simulate';

const CONCURRENT_SEED_COUNT = 5;
/** The emulator slows down as it fills, so it is emptied between groups of seeds. */
const GROUP_SIZE = 20;

async function main() {
  const { values } = parseArgs({
    options: {
      'first-seed': { type: 'string', default: '1' },
      seeds: { type: 'string', default: '200' },
    },
  });
  const firstSeed = Number(values['first-seed']);
  const seeds = range(firstSeed, firstSeed + Number(values.seeds));
  const totals = {};
  let failedCount = 0;

  async function runSeed(seed) {
    try {
      for (const [name, count] of Object.entries(await simulateSeed(seed)))
        totals[name] = (totals[name] ?? 0) + count;
    } catch (error) {
      failedCount += 1;
      console.error(
        `Seed ${seed} failed. Repeat it with: npm run simulate -- --first-seed=${seed} --seeds=1\n`,
        error,
      );
    }
  }

  for (const groupSeeds of chunk(seeds, GROUP_SIZE)) {
    await clearFirestore();
    await pLimit(CONCURRENT_SEED_COUNT).map(groupSeeds, runSeed);
    console.log(`Through seed ${groupSeeds.at(-1)}: ${JSON.stringify(totals)}`);
  }
  console.log(`${seeds.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

void main();
