import type { CallableInput, CallableName, CallableOutput } from '@/domain/api';
import type { DeviceClaims } from '@/domain/api/session';
import type { Credentials } from '@/domain/schemas/session';
import type { CollectionName, Collections, EpochMs, OperationEnvelope } from '@/domain/types';

export type StoredDocument<Name extends CollectionName> = Collections[Name] & {
  updatedAt: EpochMs;
};

type FieldName<Name extends CollectionName> = keyof StoredDocument<Name> & string;

/** Compare `updatedAt` with a `Date`. */
export type QueryFilter<Name extends CollectionName> = [
  field: FieldName<Name>,
  operator: '==' | '>=' | '<=' | 'in',
  value: unknown,
];

/** The filters must include `companyId`, because security rules refuse an unscoped query. */
export interface DocumentQuery<Name extends CollectionName> {
  collection: Name;
  filters: QueryFilter<Name>[];
  orderBy?: [field: FieldName<Name>, direction: 'asc' | 'desc'][];
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: PageCursor | null;
}

/** Opaque outside the backend. */
export type PageCursor = object;

export interface DocumentPage<Name extends CollectionName> {
  documents: StoredDocument<Name>[];
  /** `null` on the last page. */
  nextCursor: PageCursor | null;
}

/** The signed-in account. The ID token has no device claims after a password sign-in. */
export interface Identity extends Partial<DeviceClaims> {
  uid: string;
}

/** Every request that the app makes. Each one times out, and fails only with an `AppError`. */
export interface Backend {
  signInWithPassword(credentials: Credentials): Promise<void>;
  signInWithToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  getIdentity(): Promise<Identity>;
  sendPasswordReset(email: string): Promise<void>;
  changePassword(credentials: Credentials, newPassword: string): Promise<void>;
  callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>>;
  uploadOperations(envelopes: OperationEnvelope[]): Promise<void>;
  queryDocuments<Name extends CollectionName>(
    query: DocumentQuery<Name>,
  ): Promise<DocumentPage<Name>>;
  getDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<StoredDocument<Name>>;
}
