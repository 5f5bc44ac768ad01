import { randomUUID } from 'node:crypto';

import { createStockCount, createStockItem } from '@/domain/stockItems';
import type { Product } from '@/domain/types';

import { createHandheldFixture, signInClient } from './company';
import { getServerDocument } from './server';

/** A company that tracks van stock, whose van holds 10 × Orange juice and 6 × Mango nectar. */
export async function createLoadedVanFixture() {
  const fixture = await createHandheldFixture({ company: { tracksVanStock: true } });
  const office = await signInClient(fixture.supervisor);
  const { handheld, delegate, product, otherProduct } = fixture;

  function transferStock(qty: number, fields = {}) {
    return office.callFunction('transferStock', {
      id: randomUUID(),
      delegateId: delegate.id,
      kind: 'load',
      lines: [{ productId: product.id, qty }],
      ...fields,
    });
  }

  const lines = [
    { productId: product.id, qty: 10 },
    { productId: otherProduct.id, qty: 6 },
  ];
  await office.callFunction('transferStock', {
    id: randomUUID(),
    delegateId: delegate.id,
    kind: 'load',
    lines,
  });
  await handheld.runSync();
  return {
    ...fixture,
    office,
    transferStock,
    getHandheldVan: () => handheld.delegateWorkspace.delegate.projection.getState().van,
    getServerVan: () => getServerDocument('vans', delegate.id),
    getServerQty: async () => (await getServerDocument('vans', delegate.id)).stock[product.id] ?? 0,
  };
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
