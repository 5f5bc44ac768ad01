import { pick, sortBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { toBusinessDate } from '@/domain/dates';
import { getServerDocument, listServerDocuments } from '@/tests/support/server';

import { BASE_UNIT_PRICE, installApp, isSignedIn } from './world';

export async function changeProduct({ world, random }) {
  const unitPrice = BASE_UNIT_PRICE + random.getInteger(-4_000, 4_000);
  await world.adminClient.callFunction('saveProduct', {
    ...random.pickItem(world.products),
    unitPrice,
    active: random.hasChance(65),
  });
}

export async function changeDiscount({ world, random }) {
  await world.adminClient.callFunction('savePosClass', {
    ...random.pickItem(world.posClasses),
    discountPct: random.getInteger(0, 10),
  });
}

export async function changePosClass({ world, random }) {
  await world.supervisorClient.callFunction('saveCustomer', {
    ...random.pickItem(world.customers),
    posClassId: random.pickItem(world.posClasses).id,
  });
}

export async function deleteCustomer({ world, random }) {
  await world.adminClient.callFunction('deleteCustomer', {
    id: random.pickItem(world.customers).id,
  });
}

export async function cancelTour({ world, random }) {
  await world.supervisorClient.callFunction('cancelTour', { id: random.pickItem(world.tours).id });
}

/** Decides a rejection while its delegate syncs, so that the decision races a retry or a void. */
export async function resolveRejection({ world, random }) {
  const rejections = (await listServerDocuments('rejections', world.companyId)).filter(
    ({ status }) => status === 'open',
  );
  if (rejections.length === 0) return;
  const rejection = random.pickItem(sortBy(rejections, ['documentNumber', 'kind']));
  const van = world.vans.find(({ delegate }) => delegate.id === rejection.delegateId);
  const decision = random.hasChance(75) ? 'accepted' : 'dismissed';
  await Promise.all([
    world.supervisorClient.callFunction('resolveRejection', {
      rejectionId: rejection.id,
      decision,
      note: 'Checked',
    }),
    isSignedIn(van) && van.handheld.workspace.sync.runSync(),
  ]);
}

export async function transferStock({ world, van, random }) {
  const kind = random.pickItem(['load', 'unload']);
  const line = { productId: random.pickItem(world.products).id, qty: random.getInteger(1, 50) };
  await world.supervisorClient.callFunction('transferStock', {
    id: randomUUID(),
    delegateId: van.delegate.id,
    kind,
    lines: [line],
  });
  world.model.transfers.push({
    ...line,
    delegateId: van.delegate.id,
    qty: kind === 'load' ? line.qty : -line.qty,
  });
}

export async function approveSettlement({ world, random }) {
  const id =
    world.model.settlements.size > 0 && random.pickItem([...world.model.settlements.keys()]);
  if (id) await world.supervisorClient.callFunction('approveSettlement', { id, note: null });
}

export async function reversePayment({ world, random }) {
  const payments = (await listServerDocuments('payments', world.companyId)).filter(
    ({ amount, isReversed }) => amount > 0 && !isReversed,
  );
  if (payments.length === 0) return;
  const { id, invoiceId, delegateId, settlementIndex } = random.pickItem(
    sortBy(payments, ['number']),
  );
  await world.supervisorClient.callFunction('reversePayment', {
    paymentId: id,
    reason: 'Bounced',
    businessDate: toBusinessDate(Date.now()),
  });

  const record = world.model.payments.get(id) ?? world.model.invoices.get(invoiceId);
  record.isReversed = true;
  const { settlementCount } = await getServerDocument('vans', delegateId);
  if (settlementIndex < settlementCount) world.model.reversedAfterSettlementIds.add(id);
}

export async function revokeAccess({ world, van, random }) {
  van.isRevoked = true;
  const changes = [{ status: 'blocked' }, { delegateId: world.delegate.id }, { active: false }];
  await saveAccess(world, van, random.pickItem(changes));
}

export async function restoreAccess({ world }) {
  for (const van of world.vans.filter(({ isRevoked }) => isRevoked)) {
    await saveAccess(world, van, {});
    van.isRevoked = false;
  }
}

/** Reinstalling erases unsent changes, so it happens only when a sync has sent them all. */
export async function reinstallApp({ van, random }) {
  if (van.isRevoked || !isSignedIn(van)) return;
  if ((await van.handheld.workspace.sync.runSync()) === null && van.handheld.pendingCount === 0)
    await installApp(van, random);
}

async function saveAccess(
  { adminClient },
  { delegate, device },
  { active = true, ...deviceChanges },
) {
  const person = {
    ...pick(delegate, ['id', 'name', 'email', 'role', 'supervisorId']),
    isNew: false,
    replacementSupervisorId: null,
  };
  await adminClient.callFunction('savePerson', { ...person, active });
  if (active) await adminClient.callFunction('saveDevice', { ...device, ...deviceChanges });
}
