import type { Statement, StatementRequest } from '@/domain/api/statements';
import { AppError } from '@/domain/errors';

import type { Workspace } from '../workspace';

/** Sends a delegate's queued operations first, so that the statement omits none of their records. */
export async function loadStatement(
  { delegate, dependencies, sync }: Workspace,
  request: StatementRequest,
): Promise<Statement> {
  if (delegate && delegate.queue.store.getState().entries.length > 0) {
    const errorCode = await sync.runSync();
    if (errorCode) throw new AppError(errorCode, `Sync failed: errorCode=${errorCode}`);
  }
  return dependencies.backend.callFunction('getStatement', request);
}
