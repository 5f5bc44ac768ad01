import type { Company, Device, User } from '../types';

export type OrganizationErrorCode =
  | 'currencyLocked'
  | 'emailTaken'
  | 'supervisorUnavailable'
  | 'supervisorHasDelegates'
  | 'deviceIdTaken'
  | 'deviceLabelTaken'
  | 'deviceIdentityLocked'
  | 'deviceDelegateUnavailable';

export type CompanySetupRequest = Pick<Company, 'name' | 'currency' | 'taxRate'>;

export type CompanySettingsRequest = CompanySetupRequest &
  Pick<Company, 'address' | 'phone' | 'taxNumber' | 'invoiceFooter' | 'tracksVanStock'>;

/** The roles that People manages. The admin's own account is not among them. */
export const PERSON_ROLES = ['supervisor', 'delegate'] as const;
export type PersonRole = (typeof PERSON_ROLES)[number];

export interface PersonRequest extends Pick<User, 'name' | 'email' | 'supervisorId' | 'active'> {
  /** The user id; with `isNew`, an idempotency key from which the server derives the user id. */
  id: string;
  isNew: boolean;
  role: PersonRole;
  /** Receives the delegates of a supervisor who is deactivated or changes role. */
  replacementSupervisorId: string | null;
}

export interface PersonResponse {
  id: string;
  /** `null` unless the request had `isNew`. */
  temporaryPassword: string | null;
}

export type DeviceRequest = Pick<Device, 'id' | 'label' | 'deviceId' | 'delegateId' | 'status'>;

export interface OrganizationCallables {
  setupCompany: { request: CompanySetupRequest; response: null };
  saveCompanySettings: { request: CompanySettingsRequest; response: null };
  saveCreditPolicy: { request: Pick<Company, 'creditPolicy'>; response: null };
  savePerson: { request: PersonRequest; response: PersonResponse };
  issueTemporaryPassword: { request: { id: string }; response: { temporaryPassword: string } };
  replaceTemporaryPassword: { request: { newPassword: string }; response: null };
  saveDevice: { request: DeviceRequest; response: null };
}
