import { AppError } from '@/domain/errors';
import type { OpeningBalance } from '@/domain/types';

import { downloadRows } from '../export/pagedDownload';
import type { Workspace } from '../workspace';

/** Throws when the sync fails, because a preview or an export of stale data would mislead. */
export async function refreshReplica({ sync }: Workspace): Promise<void> {
  const errorCode = await sync.runSync();
  if (errorCode) throw new AppError(errorCode, `Sync failed: errorCode=${errorCode}`);
}

/** Returns the company's opening balances by customer id. The replica does not hold them. */
export async function downloadOpeningBalances(
  workspace: Workspace,
  signal: AbortSignal,
): Promise<Map<string, OpeningBalance>> {
  const download = await downloadRows(workspace, {
    query: { collection: 'openingBalances', filters: [] },
    createRows: (openingBalance) => [openingBalance],
    signal,
  });
  if (download.status !== 'complete') {
    throw new Error(`Download of opening balances is incomplete: status=${download.status}`);
  }
  return new Map(download.rows.map((openingBalance) => [openingBalance.id, openingBalance]));
}
