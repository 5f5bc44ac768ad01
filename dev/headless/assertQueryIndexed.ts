import { isEqual, uniq } from 'es-toolkit';

import type { CollectionName } from '@/domain/types';
import indexConfig from '@/firestore.indexes.json';
import type { DocumentQuery } from '@/lib/backend/types';

/** Throws where production Firestore would: the emulator runs a query without its composite index. */
export function assertQueryIndexed({
  collection,
  filters,
  orderBy,
}: DocumentQuery<CollectionName>): void {
  const isEquality = (operator: string): boolean => operator === '==' || operator === 'in';
  const equalityFields = filters
    .filter(([, operator]) => isEquality(operator))
    .map(([field]) => field);
  const rangeFields = uniq(
    filters.filter(([, operator]) => !isEquality(operator)).map(([field]) => field),
  );
  const sortFields = (orderBy ?? rangeFields.map((field) => [field, 'asc'])).map(
    ([fieldPath, direction]) => ({
      fieldPath,
      order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
    }),
  );
  if (sortFields.length === 0) return;

  const hasIndex = indexConfig.indexes.some(
    ({ collectionGroup, fields }) =>
      collectionGroup === collection &&
      isEqual(
        new Set(fields.slice(0, equalityFields.length).map((field) => field.fieldPath)),
        new Set(equalityFields),
      ) &&
      isEqual(fields.slice(equalityFields.length), sortFields),
  );
  if (!hasIndex) {
    throw new Error(
      `firestore.indexes.json has no index: collection=${collection}, equalityFields=${equalityFields.join()}, sortFields=${JSON.stringify(sortFields)}`,
    );
  }
}
