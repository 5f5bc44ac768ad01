import type { StoreApi } from 'zustand/vanilla';

import type { Profile } from '@/domain/api/session';
import { AppError, getErrorCode, isAccessErrorCode, type AccessErrorCode } from '@/domain/errors';
import type { Projection } from '@/domain/projection';
import type { ScopedStorage } from '@/lib/storage';
import { CachedProfile, createSessionStorage } from '@/stores/cachedProfile';
import { Drafts } from '@/stores/drafts';
import { GoodsCountDraft } from '@/stores/goodsCountDraft';
import { createProjectionStore } from '@/stores/projectionStore';
import { createQueryPersister, type QueryPersister } from '@/stores/queryPersister';
import { OperationQueue } from '@/stores/queue/operationQueue';
import { createDelegateStorage, readCheckpoint } from '@/stores/queue/queueStorage';
import { Replica } from '@/stores/replica/replica';
import { createReplicaStorage } from '@/stores/replica/replicaStorage';

import type { ServiceDependencies } from './dependencies';
import { SyncEngine } from './sync/syncEngine';
import { synchronizeWorkspace } from './sync/synchronize';

export interface DelegateStores {
  queue: OperationQueue;
  drafts: Drafts;
  goodsCountDraft: GoodsCountDraft;
  projection: StoreApi<Projection>;
}

export interface WorkspaceStores {
  dependencies: ServiceDependencies;
  profile: CachedProfile;
  replica: Replica;
  /** `null` for an admin or a supervisor. */
  delegate: DelegateStores | null;
}

/** The state of one signed-in user. It is created at sign-in and discarded at sign-out. */
export interface Workspace extends WorkspaceStores {
  sync: SyncEngine;
  queryPersister: QueryPersister;
  close(): void;
}

export interface DelegateWorkspace extends Workspace {
  delegate: DelegateStores;
}

export function assertDelegateWorkspace(
  workspace: Workspace,
): asserts workspace is DelegateWorkspace {
  if (!workspace.delegate) {
    throw new Error(
      `Expected a delegate workspace: role=${workspace.profile.store.getState().user.role}`,
    );
  }
}

/** Loads the user's stored data. It makes no network request. */
export async function openWorkspace(
  dependencies: ServiceDependencies,
  profile: Profile,
  onAccessEnded: (code: AccessErrorCode) => Promise<void>,
): Promise<Workspace> {
  const sessionStorage = createSessionStorage(dependencies.storage);
  const replicaStorage = createReplicaStorage(dependencies.storage);
  const delegateStorage = createDelegateStorage(dependencies.storage, profile.user.id);

  const replica = await Replica.load(replicaStorage);
  const commonStores = {
    dependencies,
    replica,
    profile: new CachedProfile(sessionStorage, profile, dependencies.getTime),
  };
  const stores: WorkspaceStores = {
    ...commonStores,
    delegate:
      profile.user.role === 'delegate'
        ? await loadDelegateStores(commonStores, delegateStorage)
        : null,
  };

  const sync = new SyncEngine({
    synchronizeData: (onProgress) => synchronizeWorkspace(stores, onProgress),
    async handleFailure(error) {
      const code = getErrorCode(error);
      if (isAccessErrorCode(code)) await onAccessEnded(code);
      // Having no network is normal on the road, so it is not reported.
      else if (code !== 'unreachable') dependencies.reportError(error, 'sync');
    },
  });

  return {
    ...stores,
    sync,
    queryPersister: createQueryPersister(replicaStorage),
    close() {
      sync.stop();
      for (const storage of [sessionStorage, replicaStorage, delegateStorage]) storage.close();
    },
  };
}

async function loadDelegateStores(
  { dependencies, profile, replica }: Omit<WorkspaceStores, 'delegate'>,
  storage: ScopedStorage,
): Promise<DelegateStores> {
  const checkpoint = await readCheckpoint(storage);
  if (!checkpoint)
    throw new AppError('sessionExpired', 'Queue checkpoint is missing or unreadable');

  const queue = await OperationQueue.load(storage, checkpoint, dependencies);
  const projection = createProjectionStore(profile, replica, queue);
  const drafts = await Drafts.load(storage, (draftId) =>
    projection.getState().invoices.has(draftId),
  );
  return { queue, drafts, projection, goodsCountDraft: await GoodsCountDraft.load(storage) };
}
