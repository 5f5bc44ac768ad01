import type { Transaction } from 'firebase-admin/firestore';

import type { PersonRequest } from '@/domain/api/organization';
import { AppError } from '@/domain/errors';
import { countActiveDelegates, hasActiveRole, isPerson, type Person } from '@/domain/people';
import type { User } from '@/domain/types';

import { firestore } from '../common/admin';
import {
  createCompanyQuery,
  loadCompanyDocument,
  runQuery,
  saveDocument,
  updateDocument,
  type DocumentReader,
} from '../common/documents';

/** Throws `notFound` for another company's user, and `forbidden` for an admin. */
export async function loadPerson(
  reader: DocumentReader,
  id: string,
  companyId: string,
): Promise<Person> {
  const user = await loadCompanyDocument(reader, 'users', id, companyId);
  if (!isPerson(user)) throw new AppError('forbidden', `User is an admin: id=${id}`);
  return user;
}

export async function updateUserDocument(id: string, fields: Partial<User>): Promise<void> {
  const batch = firestore.batch();
  updateDocument(batch, 'users', id, fields);
  await batch.commit();
}

/** Writes the user `request.id`, and detaches the delegates and devices that they can no longer have. */
export async function writePerson(
  transaction: Transaction,
  { isNew, replacementSupervisorId, ...fields }: PersonRequest,
  companyId: string,
): Promise<Person> {
  const storedPerson = isNew ? null : await loadPerson(transaction, fields.id, companyId);
  const person: Person = {
    ...fields,
    companyId,
    authUid: fields.id,
    supervisorId: fields.role === 'delegate' ? fields.supervisorId : null,
    mustChangePassword: storedPerson?.mustChangePassword ?? true,
  };
  await assertSupervisor(transaction, person, 'supervisorId', person.supervisorId);

  const delegateQuery = createCompanyQuery('users', companyId).where(
    'supervisorId',
    '==',
    person.id,
  );
  const detachedDelegates = hasActiveRole(person, 'supervisor')
    ? []
    : await runQuery(delegateQuery, transaction);
  if (detachedDelegates.length > 0) {
    await assertReplacement(transaction, person, detachedDelegates, replacementSupervisorId);
  }

  const deviceQuery = createCompanyQuery('devices', companyId).where('delegateId', '==', person.id);
  const detachedDevices =
    person.role === 'delegate' ? [] : await runQuery(deviceQuery, transaction);

  saveDocument(transaction, 'users', person);
  for (const { id } of detachedDelegates) {
    updateDocument(transaction, 'users', id, { supervisorId: replacementSupervisorId });
  }
  for (const { id } of detachedDevices) {
    updateDocument(transaction, 'devices', id, { delegateId: null });
  }
  return person;
}

async function assertReplacement(
  transaction: Transaction,
  person: Person,
  delegates: User[],
  replacementSupervisorId: string | null,
): Promise<void> {
  const field = 'replacementSupervisorId';
  const delegateCount = countActiveDelegates(delegates, person.id);
  if (delegateCount > 0 && replacementSupervisorId === null) {
    throw new AppError(
      'supervisorHasDelegates',
      `Supervisor has active delegates: id=${person.id}, delegateCount=${delegateCount}`,
      { field },
    );
  }
  await assertSupervisor(transaction, person, field, replacementSupervisorId);
}

/** Checks that `supervisorId` is `null`, or an active supervisor of the company other than `person`. */
async function assertSupervisor(
  transaction: Transaction,
  person: Person,
  field: keyof PersonRequest,
  supervisorId: string | null,
): Promise<void> {
  if (supervisorId === null) return;
  const user = await loadCompanyDocument(transaction, 'users', supervisorId, person.companyId);
  if (user.id === person.id || !hasActiveRole(user, 'supervisor')) {
    throw new AppError(
      'supervisorUnavailable',
      `User is not another active supervisor: ${field}=${supervisorId}`,
      { field },
    );
  }
}
