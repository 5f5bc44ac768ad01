import { randomUUID } from 'node:crypto';

import { createHandheldFixture, signInClient } from './company';
import { getServerDocument } from './server';

/** Creates a company that tracks van stock, with 10 cartons of its product on the delegate's van. */
export async function createLoadedVanFixture() {
  const fixture = await createHandheldFixture({ company: { tracksVanStock: true } });
  const { handheld, delegate, product } = fixture;
  const supervisorClient = await signInClient(fixture.supervisor);

  function transferStock(qty: number, fields = {}) {
    return supervisorClient.callFunction('transferStock', {
      id: randomUUID(),
      delegateId: delegate.id,
      kind: 'load',
      lines: [{ productId: product.id, qty }],
      ...fields,
    });
  }

  await transferStock(10);
  await handheld.runSync();
  return {
    ...fixture,
    supervisorClient,
    transferStock,
    getHandheldVan: () => handheld.delegateWorkspace.delegate.projection.getState().van,
    getServerVan: () => getServerDocument('vans', delegate.id),
    getServerQty: async () => (await getServerDocument('vans', delegate.id)).stock[product.id] ?? 0,
  };
}
