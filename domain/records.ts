import type { DelegateRecord, InstallationIdentity, OperationHeader, SyncState } from './types';

/** Who recorded an operation, and on which device. */
export type OperationAuthor = Pick<InstallationIdentity, 'companyId' | 'delegateId'> & {
  deviceDocumentId: string | null;
};

export type RecordOrigin = Omit<DelegateRecord, 'id'>;

/** `syncState` is `pending` for the handheld's projection and `synced` for the server's record. */
export function getRecordOrigin(
  author: OperationAuthor,
  operation: OperationHeader,
  syncState: SyncState,
): RecordOrigin {
  return {
    companyId: author.companyId,
    delegateId: author.delegateId,
    deviceId: author.deviceDocumentId,
    operationId: operation.id,
    businessDate: operation.businessDate,
    syncState,
  };
}
