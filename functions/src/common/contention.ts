import { retry } from 'es-toolkit';

/**
 * Of two transactions that deadlock, Firestore aborts one, and the SDK repeats it. It does not when
 * a parallel read of that transaction is the first to fail, which the emulator reports like this.
 */
const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

/** `handleRequest` must be idempotent, as every callable is for the sake of client retries. */
export function retryAfterDeadlock<Result>(handleRequest: () => Promise<Result>): Promise<Result> {
  return retry(handleRequest, {
    retries: 2,
    shouldRetry: (error) =>
      error instanceof Error && error.message.includes(CLOSED_TRANSACTION_MESSAGE),
  });
}
