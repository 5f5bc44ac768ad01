import type { BusinessDate, CompanyDocument, EpochMs, PreviousValue } from './common';

export const CREDIT_POLICIES = ['warn', 'block'] as const;
export type CreditPolicy = (typeof CREDIT_POLICIES)[number];

export interface Company {
  id: string;
  name: string;
  currency: string;
  taxRate: number;
  address: string | null;
  phone: string | null;
  taxNumber: string | null;
  invoiceFooter: string | null;
  creditPolicy: CreditPolicy;
  tracksVanStock: boolean;
  createdAt: EpochMs;
  /** Recent values of `taxRate`. */
  previousValues: PreviousValue<number>[];
}

export const ROLES = ['admin', 'supervisor', 'delegate'] as const;
export const OFFICE_ROLES = ['admin', 'supervisor'] as const;
export type Role = (typeof ROLES)[number];

/** `id` equals `authUid`, so that security rules can load the caller without a query. */
export interface User extends CompanyDocument {
  authUid: string;
  name: string;
  email: string;
  role: Role;
  supervisorId: string | null;
  active: boolean;
  mustChangePassword: boolean;
}

export interface Device extends CompanyDocument {
  /** The hardware ID that the operating system reports. */
  deviceId: string;
  label: string;
  delegateId: string | null;
  status: 'active' | 'blocked';
  lastSyncAt: EpochMs | null;
  lastReinstallAt: EpochMs | null;
  installationCount: number;
  /** The current installation of each delegate who has used this device, by user id. */
  installationIds: Record<string, string>;
}

/** One delegate's storage on one device: the scope of a gapless operation sequence. */
export interface InstallationIdentity extends CompanyDocument {
  delegateId: string;
  deviceDocumentId: string;
  deviceLabel: string;
  /** How many installations the device had before this one. Selects the document number range. */
  index: number;
}

export interface Installation extends InstallationIdentity {
  postedSequence: number;
  /** The latest plausible business date among the posted operations. */
  latestBusinessDate: BusinessDate | null;
  createdAt: EpochMs;
}
