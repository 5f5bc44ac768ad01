import { buildUser } from '@/dev/seed/factories';

import { listFleetVans } from './fleet';
import { addUnsettledPayment, createVan } from './vans';

function buildDelegate(id: string, active: boolean) {
  return buildUser({ id, companyId: 'company', role: 'delegate', name: id, active });
}

function buildVan(delegateId: string, amount: number) {
  return addUnsettledPayment(createVan({ companyId: 'company', delegateId }), {
    method: 'cash',
    amount,
  });
}

describe('listFleetVans', () => {
  it('lists the van with the most cash first', () => {
    const delegates = [buildDelegate('first', true), buildDelegate('second', true)];

    const vans = listFleetVans(delegates, [buildVan('second', 100)]);

    expect(vans.map(({ id }) => id)).toEqual(['second', 'first']);
  });

  it('lists an inactive delegate only while the van holds something', () => {
    const delegates = [buildDelegate('settled', false), buildDelegate('unsettled', false)];

    const vans = listFleetVans(delegates, [buildVan('settled', 0), buildVan('unsettled', 100)]);

    expect(vans.map(({ id }) => id)).toEqual(['unsettled']);
  });
});
