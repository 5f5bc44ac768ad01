import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Profile } from '@/domain/api/session';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { Credentials } from '@/domain/schemas/session';
import {
  createSessionStorage,
  readProfile,
  removeProfile,
  writeProfile,
} from '@/stores/cachedProfile';
import { clearReplica, createReplicaStorage } from '@/stores/replica/replicaStorage';

import type { ServiceDependencies } from '../dependencies';
import { openWorkspace, type Workspace } from '../workspace';
import { bindDevice } from './deviceBinding';

export type SessionState =
  | { status: 'restoring' }
  /** `reason` is why the app ended the session; `null` when the user did. */
  | { status: 'signedOut'; reason: ErrorCode | null }
  | { status: 'setupRequired' }
  | { status: 'signedIn'; workspace: Workspace };

/** Who is signed in. Its transitions run one at a time. */
export class Session {
  readonly store: StoreApi<SessionState> = createStore<SessionState>(() => ({
    status: 'restoring',
  }));
  private readonly dependencies: ServiceDependencies;
  private readonly runExclusively = pLimit(1);

  constructor(dependencies: ServiceDependencies) {
    this.dependencies = dependencies;
  }

  /** Opens the cached session without waiting for the network. The first sync verifies it. */
  restoreSession(): Promise<void> {
    return this.runExclusively(async () => {
      try {
        const profile = await readProfile(createSessionStorage(this.dependencies.storage));
        if (profile) await this.enterWorkspace(profile);
        else this.setState({ status: 'signedOut', reason: null });
      } catch (error) {
        this.dependencies.reportError(error, 'session');
        this.setState({ status: 'signedOut', reason: getErrorCode(error) });
      }
    });
  }

  /** A deactivated user or a refused device is signed out of Auth again before this rejects. */
  signIn(credentials: Credentials): Promise<void> {
    return this.runExclusively(async () => {
      if (this.store.getState().status === 'signedIn') return;
      await this.dependencies.backend.signInWithPassword(credentials);
      try {
        await this.enterAccount();
      } catch (error) {
        await this.dependencies.backend.signOut();
        throw error;
      }
    });
  }

  /** Continues a `setupRequired` session after its company has been created. */
  reloadAccount(): Promise<void> {
    return this.runExclusively(async () => {
      if (this.store.getState().status === 'setupRequired') await this.enterAccount();
    });
  }

  /** Clears the cached server data. A delegate's queue, drafts and counters stay on the device. */
  signOut(reason: ErrorCode | null = null): Promise<void> {
    return this.runExclusively(async () => {
      const { backend, storage, reportError } = this.dependencies;
      const state = this.store.getState();
      if (state.status === 'signedIn') state.workspace.close();
      this.setState({ status: 'signedOut', reason });

      const reportFailure = (error: unknown): void => reportError(error, 'session');
      await removeProfile(createSessionStorage(storage)).catch(reportFailure);
      await clearReplica(createReplicaStorage(storage)).catch(reportFailure);
      await backend.signOut().catch(reportFailure);
    });
  }

  private async enterAccount(): Promise<void> {
    const { backend, storage } = this.dependencies;
    const account = await backend.callFunction('getAccount', {});
    if (account.status === 'setupRequired') {
      this.setState({ status: 'setupRequired' });
      return;
    }

    if (account.user.role === 'delegate') await bindDevice(this.dependencies, account.user.id);
    const profile = await backend.callFunction('getSyncContext', {});
    // An interrupted sign-out can leave the previous user's replica behind.
    await clearReplica(createReplicaStorage(storage));
    await writeProfile(createSessionStorage(storage), profile);
    await this.enterWorkspace(profile);
  }

  private async enterWorkspace(profile: Profile): Promise<void> {
    const workspace = await openWorkspace(this.dependencies, profile, (code) => this.signOut(code));
    this.setState({ status: 'signedIn', workspace });
  }

  private setState(state: SessionState): void {
    this.store.setState(state, true);
  }
}
