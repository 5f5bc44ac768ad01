import type { SyncContext } from '@/domain/api/session';
import { AppError, getErrorCode } from '@/domain/errors';
import type { QueueEntry } from '@/stores/queue/queueStorage';

import { ensureDeviceClaims } from '../session/deviceBinding';
import type { DelegateStores, WorkspaceStores } from '../workspace';
import { pushAndPostEntries } from './post';
import { pullChanges } from './pull';
import type { ProgressListener } from './syncEngine';

/** One sync: push, post and pull for a delegate; only the pull for an admin or a supervisor. */
export async function synchronizeWorkspace(
  workspace: WorkspaceStores,
  onProgress: ProgressListener,
): Promise<void> {
  const { backend } = workspace.dependencies;
  try {
    if (workspace.delegate) await synchronizeDelegate(workspace, workspace.delegate, onProgress);
    else
      await refreshReplica(workspace, await backend.callFunction('getSyncContext', {}), onProgress);
  } catch (error) {
    // Security rules deny without a reason. This call throws the reason if access has ended.
    if (getErrorCode(error) === 'forbidden')
      await workspace.profile.applyContext(await backend.callFunction('getSyncContext', {}));
    throw error;
  }
}

async function synchronizeDelegate(
  workspace: WorkspaceStores,
  { queue, drafts }: DelegateStores,
  onProgress: ProgressListener,
): Promise<void> {
  const { dependencies } = workspace;
  await ensureDeviceClaims(dependencies, queue.store.getState().checkpoint);

  const { entries } = queue.store.getState();
  const { postedSequence, ...context } = await pushAndPostEntries(
    dependencies.backend,
    queue.installation,
    entries,
    onProgress,
  );

  const { lastSequence } = queue.store.getState().checkpoint;
  if (postedSequence > lastSequence) {
    // Signing in again starts a new installation, which takes over the queued entries.
    throw new AppError(
      'sessionExpired',
      `Storage is behind the server: lastSequence=${lastSequence}, postedSequence=${postedSequence}`,
    );
  }

  await refreshReplica(workspace, context, onProgress);
  await drafts.removeDrafts(listIssuedInvoiceIds(entries));
  await queue.removePostedEntries(postedSequence);
}

async function refreshReplica(
  { dependencies, profile, replica }: WorkspaceStores,
  context: SyncContext,
  onProgress: ProgressListener,
): Promise<void> {
  await profile.applyContext(context);
  const changes = await pullChanges(
    dependencies.backend,
    replica.store.getState(),
    context,
    onProgress,
  );
  await replica.applyChanges(changes, {
    cursor: context.serverTime,
    pulledAt: dependencies.getTime(),
  });
}

function listIssuedInvoiceIds(entries: QueueEntry[]): string[] {
  return entries.flatMap(({ operation }) =>
    operation?.type === 'issueInvoice' ? [operation.payload.invoice.id] : [],
  );
}
