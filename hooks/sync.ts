import NetInfo, { useNetInfo } from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { startSyncScheduler } from '@/services/sync/scheduler';
import type { SyncState } from '@/services/sync/syncEngine';
import type { Workspace } from '@/services/workspace';

import { useWorkspace } from './services';

export function useSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  return useStore(useWorkspace().sync.store, selectValue);
}

/** For display only. A request is always attempted, because NetInfo can be wrong. */
export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}

/** Syncs on the scheduler's triggers, on reconnecting and on returning to the foreground. */
export function useAutomaticSync(workspace: Workspace): void {
  useEffect(() => {
    const stopScheduler = startSyncScheduler(workspace);
    let wasOffline = false;
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected && wasOffline) void workspace.sync.runSync();
      wasOffline = isConnected === false;
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void workspace.sync.runSync();
    });
    return () => {
      stopScheduler();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [workspace]);
}
