import { chunk } from 'es-toolkit';

import type { CollectionName, Collections } from '@/domain/types';
import { writeCustomerLookup } from '@/functions/src/catalogue/customerLookups';
import { auth, firestore } from '@/functions/src/common/admin';
import { saveDocument } from '@/functions/src/common/documents';
import { createUniqueKey, type UniqueScope } from '@/functions/src/common/uniqueKeys';

import { DEV_PASSWORD } from '../logins';

const WRITE_BATCH_SIZE = 500;

export type DocumentsByCollection = { [Name in CollectionName]?: Collections[Name][] };

/** Stores `documents` on the emulators, with the Auth accounts, keys and lookups that they imply. */
export async function insertDocuments(documents: DocumentsByCollection): Promise<void> {
  if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('FIRESTORE_EMULATOR_HOST is not set');
  await Promise.all(
    (documents.users ?? []).map(({ id, email }) =>
      auth.createUser({ uid: id, email, password: DEV_PASSWORD }),
    ),
  );

  const entries = Object.entries({ uniqueKeys: listUniqueKeys(documents), ...documents }) as [
    CollectionName,
    Collections[CollectionName][],
  ][];
  const writes = entries.flatMap(([name, collectionDocuments]) =>
    collectionDocuments.map((document) => ({ name, document })),
  );
  for (const batchWrites of chunk(writes, WRITE_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const { name, document } of batchWrites) saveDocument(batch, name, document);
    await batch.commit();
  }
  for (const customers of chunk(documents.customers ?? [], WRITE_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const customer of customers) writeCustomerLookup(batch, customer);
    await batch.commit();
  }
}

function listUniqueKeys({
  products = [],
  devices = [],
  posClasses = [],
  customers = [],
}: DocumentsByCollection): Collections['uniqueKeys'][] {
  function createKeys(
    { id, companyId }: { id: string; companyId: string },
    values: Partial<Record<UniqueScope, string | null>>,
  ): Collections['uniqueKeys'][] {
    return Object.entries(values).flatMap(([scope, value]) =>
      value ? [createUniqueKey({ companyId, scope: scope as UniqueScope, value }, id)] : [],
    );
  }

  return [
    ...products.flatMap((product) =>
      createKeys(product, { sku: product.sku, barcode: product.barcode }),
    ),
    ...devices.flatMap((device) =>
      createKeys(device, { deviceId: device.deviceId, deviceLabel: device.label }),
    ),
    ...posClasses.flatMap((posClass) => createKeys(posClass, { posClassName: posClass.name })),
    ...customers.flatMap((customer) => createKeys(customer, { customerCode: customer.code })),
  ];
}
