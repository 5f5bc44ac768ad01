import { randomUUID } from 'node:crypto';

import { createStockCount, createStockItem } from '@/domain/stockItems';
import type { Product } from '@/domain/types';

import { createHandheldFixture, signInClient } from './company';

/** A company that tracks van stock, whose van holds 10 × Orange juice and 6 × Mango nectar. */
export async function createLoadedVanFixture() {
  const fixture = await createHandheldFixture({ company: { tracksVanStock: true } });
  const office = await signInClient(fixture.supervisor);
  await office.callFunction('transferStock', {
    id: randomUUID(),
    delegateId: fixture.delegate.id,
    kind: 'load',
    lines: [
      { productId: fixture.product.id, qty: 10 },
      { productId: fixture.otherProduct.id, qty: 6 },
    ],
  });
  await fixture.handheld.runSync();
  return { ...fixture, office };
}

export type LoadedVanFixture = Awaited<ReturnType<typeof createLoadedVanFixture>>;

export function buildStockCount(product: Product, countedQty: number) {
  return createStockCount(createStockItem(product, {}), countedQty);
}

/** Posts the standard sale in cash, and a settlement that lacks 2.00 and one Orange juice. */
export async function postShortSettlement({ handheld, standardSale, product }: LoadedVanFixture) {
  await handheld.issueInvoice({ ...standardSale, terms: 'cash' });
  const settlement = await handheld.submitSettlement({
    countedCash: 10150,
    stockCounts: [buildStockCount(product, 5)],
  });
  await handheld.runSync();
  return settlement;
}
