import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorCode, type ErrorCode } from '@/domain/errors';

export interface SyncProgress {
  phase: 'pushing' | 'posting' | 'pulling';
  completedCount: number;
  /** `null` while pulling, where the total is unknown. */
  totalCount: number | null;
}

export type ProgressListener = (progress: SyncProgress) => void;

export interface SyncState {
  isRunning: boolean;
  progress: SyncProgress | null;
  /** Why the last sync failed; `null` after a success. */
  errorCode: ErrorCode | null;
  consecutiveFailureCount: number;
}

interface SyncSteps {
  synchronizeData(onProgress: ProgressListener): Promise<void>;
  handleFailure(error: unknown): Promise<void>;
}

/** Runs one sync at a time, and merges the requests that arrive meanwhile into one further run. */
export class SyncEngine {
  readonly store: StoreApi<SyncState> = createStore<SyncState>(() => ({
    isRunning: false,
    progress: null,
    errorCode: null,
    consecutiveFailureCount: 0,
  }));
  /** Also used by tasks that must not overlap a sync, such as a password change. */
  readonly runExclusively = pLimit(1);
  private readonly steps: SyncSteps;
  private waitingRun: Promise<ErrorCode | null> | null = null;
  private isStopped = false;

  constructor(steps: SyncSteps) {
    this.steps = steps;
  }

  /** Resolves after a run that started after this call: `null` on success. It never rejects. */
  runSync(): Promise<ErrorCode | null> {
    this.waitingRun ??= this.runExclusively(() => {
      this.waitingRun = null;
      return this.isStopped ? 'sessionExpired' : this.executeRun();
    });
    return this.waitingRun;
  }

  stop(): void {
    this.isStopped = true;
  }

  private async executeRun(): Promise<ErrorCode | null> {
    this.store.setState({ isRunning: true });
    let errorCode: ErrorCode | null = null;
    try {
      await this.steps.synchronizeData((progress) => this.store.setState({ progress }));
    } catch (error) {
      errorCode = getErrorCode(error);
      if (!this.isStopped) await this.steps.handleFailure(error);
    }
    const consecutiveFailureCount =
      errorCode === null ? 0 : this.store.getState().consecutiveFailureCount + 1;
    this.store.setState({ isRunning: false, progress: null, errorCode, consecutiveFailureCount });
    return errorCode;
  }
}
