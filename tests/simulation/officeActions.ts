import { pick, sortBy } from 'es-toolkit';

import { listServerDocuments } from '@/tests/support/server';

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
