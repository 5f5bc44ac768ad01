import { orderBy, uniqBy } from 'es-toolkit';

import type { User, Van } from './types';
import { createVan } from './vans';

/**
 * Returns the van of each active delegate, and every other van that still holds money or goods.
 * The most cash comes first; equal amounts keep the order of `delegates`.
 */
export function listFleetVans(delegates: readonly User[], storedVans: readonly Van[]): Van[] {
  const activeVans = delegates
    .filter(({ active }) => active)
    .map(
      ({ id, companyId }) =>
        storedVans.find((van) => van.delegateId === id) ?? createVan({ companyId, delegateId: id }),
    );
  const vans = uniqBy([...activeVans, ...storedVans.filter(hasContents)], ({ id }) => id);
  return orderBy(vans, [(van) => van.unsettledAmounts.cash], ['desc']);
}

function hasContents({ unsettledAmounts, stock }: Van): boolean {
  return (
    unsettledAmounts.cash !== 0 || unsettledAmounts.cheque !== 0 || Object.keys(stock).length > 0
  );
}
