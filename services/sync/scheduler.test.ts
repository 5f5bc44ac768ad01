import { AppError } from '@/domain/errors';

import { getSyncDelayMs, startSyncScheduler } from './scheduler';
import { SyncEngine } from './syncEngine';

function startFailingScheduler() {
  const synchronizeData = jest.fn().mockRejectedValue(new AppError('unreachable', 'Offline'));
  const sync = new SyncEngine({ synchronizeData, handleFailure: jest.fn() });
  return { synchronizeData, stopScheduler: startSyncScheduler({ sync, delegate: null }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('doubles the delay after each failure', async () => {
  const { synchronizeData } = startFailingScheduler();

  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000);

  expect(synchronizeData).toHaveBeenCalledTimes(4);
});

it('limits the delay to two minutes', () => {
  expect(getSyncDelayMs(50)).toBe(120_000);
});

it('starts no sync after it is stopped', async () => {
  const { synchronizeData, stopScheduler } = startFailingScheduler();
  await jest.advanceTimersByTimeAsync(0);

  stopScheduler();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(synchronizeData).toHaveBeenCalledTimes(1);
});
