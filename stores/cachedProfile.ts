import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Profile, SyncContext } from '@/domain/api/session';
import { AppError } from '@/domain/errors';
import { parseJson } from '@/domain/json';
import type { EpochMs } from '@/domain/types';
import { ScopedStorage, type KeyValueStorage } from '@/lib/storage';

const PROFILE_KEY = 'profile';

export interface ProfileState extends Profile {
  /** Device time minus server time at the last sync since the app started. */
  clockSkewMs: number;
}

/** The stored profile is the cached session: while it exists, the app opens without a network. */
export function createSessionStorage(storage: KeyValueStorage): ScopedStorage {
  return new ScopedStorage(storage, 'session');
}

export async function readProfile(storage: ScopedStorage): Promise<Profile | null> {
  const profile = parseJson(await storage.readValue(PROFILE_KEY)) as Profile | null;
  return profile?.user && profile.company ? profile : null;
}

export function writeProfile(storage: ScopedStorage, { user, company }: Profile): Promise<void> {
  return storage.writeValue(PROFILE_KEY, JSON.stringify({ user, company }));
}

export function removeProfile(storage: ScopedStorage): Promise<void> {
  return storage.removeValues([PROFILE_KEY]);
}

/** The signed-in user and their company, as of the last sync. */
export class CachedProfile {
  readonly store: StoreApi<ProfileState>;
  private readonly storage: ScopedStorage;
  private readonly getTime: () => EpochMs;

  constructor(storage: ScopedStorage, { user, company }: Profile, getTime: () => EpochMs) {
    this.storage = storage;
    this.getTime = getTime;
    this.store = createStore(() => ({ user, company, clockSkewMs: 0 }));
  }

  /** Throws `sessionExpired` when the user or the role is no longer the one that signed in. */
  async applyContext({ user, company, serverTime }: SyncContext): Promise<void> {
    const state = this.store.getState();
    if (user.id !== state.user.id || user.role !== state.user.role) {
      throw new AppError(
        'sessionExpired',
        `Identity changed: userId=${user.id}, role=${user.role}, expectedRole=${state.user.role}`,
      );
    }
    this.store.setState({ clockSkewMs: this.getTime() - serverTime });
    if (isEqual(user, state.user) && isEqual(company, state.company)) return;
    await writeProfile(this.storage, { user, company });
    this.store.setState({ user, company });
  }
}
