import type { Company, EpochMs, InstallationIdentity, User } from '../types';

export interface Profile {
  user: User;
  company: Company;
}

/** What every sync needs before it pulls. */
export interface SyncContext extends Profile {
  serverTime: EpochMs;
}

export interface PostingResult extends SyncContext {
  postedSequence: number;
  /** The call reached its time budget before it reached the last uploaded operation. */
  hasMore: boolean;
}

export interface DeviceSessionRequest {
  hardwareId: string;
  /** The installation in the handheld's storage, if it has one for this user. */
  installationId: string | null;
  lastSequence: number;
}

export interface DeviceSession {
  customToken: string;
  installation: InstallationIdentity;
}

/** The claims that bind a delegate's ID token to a handheld. */
export interface DeviceClaims {
  deviceDocumentId: string;
  installationId: string;
  hardwareId: string;
}

export type Account = { status: 'setupRequired' } | { status: 'ready'; user: User };

export interface SessionCallables {
  getAccount: { request: object; response: Account };
  startDeviceSession: { request: DeviceSessionRequest; response: DeviceSession };
  getSyncContext: { request: object; response: SyncContext };
  postOperations: { request: object; response: PostingResult };
}
