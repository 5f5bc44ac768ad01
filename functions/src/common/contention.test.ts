import { retryAfterDeadlock } from './contention';

it('repeats a request whose transaction was closed', async () => {
  const handleRequest = jest
    .fn()
    .mockRejectedValueOnce(new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.'))
    .mockResolvedValue('posted');

  expect(await retryAfterDeadlock(handleRequest)).toBe('posted');
});

it('does not repeat a request that failed for another reason', async () => {
  const handleRequest = jest
    .fn()
    .mockRejectedValueOnce(new Error('Invalid input'))
    .mockResolvedValue('posted');

  await expect(retryAfterDeadlock(handleRequest)).rejects.toThrow('Invalid input');
});
