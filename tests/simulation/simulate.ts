import { attempt } from 'es-toolkit';
import fc from 'fast-check';

import { SeededRandom } from '@/dev/seed/random';
import { ACCESS_ERROR_CODES, getErrorCode } from '@/domain/errors';

import * as delegateActions from './delegateActions';
import { assertFinalState, assertNothingCountedTwice } from './invariants';
import * as officeActions from './officeActions';
import { createWorld, isSignedIn, VAN_COUNT } from './world';

const STEP_COUNT = 230;
const MAX_CONNECTION_ATTEMPT_COUNT = 4;

/** The refusals that users see in these situations. Any other error fails the simulation. */
const EXPECTED_ERROR_CODES = [
  ...ACCESS_ERROR_CODES,
  'unreachable',
  'storageFailed',
  'invoiceNotVoidable',
  'invalidTourState',
  'customerUnavailable',
  'customerHasRecords',
  'invoiceHasReturns',
  'notFound',
  // A late password sign-in can replace the ID token during a sync; the next sync recovers.
  'forbidden',
];

const WEIGHTED_ACTIONS = [
  [30, runOnHandheld(delegateActions.issueSale)],
  [10, runOnHandheld(delegateActions.collectPayment)],
  [8, runOnHandheld(delegateActions.voidSale)],
  [5, runOnHandheld(delegateActions.returnSale)],
  [4, runOnHandheld(delegateActions.settleDay)],
  [5, runOnHandheld(delegateActions.retrySale)],
  [12, runOnHandheld(delegateActions.advanceTour)],
  [14, runOnHandheld(delegateActions.runSync)],
  [3, runOnHandheld(delegateActions.changeClock)],
  [1, runOnHandheld(delegateActions.forceSignOut)],
  [1, officeActions.reinstallApp],
  [5, officeActions.changeProduct],
  [1, officeActions.changeDiscount],
  [1, officeActions.changePosClass],
  [1, officeActions.deleteCustomer],
  [1, officeActions.cancelTour],
  [2, officeActions.resolveRejection],
  [1, officeActions.transferStock],
  [1, officeActions.approveSettlement],
  [1, officeActions.reversePayment],
  [1, officeActions.revokeAccess],
  [8, officeActions.restoreAccess],
];

const stepArbitrary = fc.record({
  runAction: fc.oneof(
    ...WEIGHTED_ACTIONS.map(([weight, action]) => ({ weight, arbitrary: fc.constant(action) })),
  ),
  vanIndex: fc.nat(VAN_COUNT - 1),
  stepSeed: fc.integer(),
});

/** Runs one seed, and throws if an invariant fails. Returns how much of each case it exercised. */
export async function simulateSeed(seed: number) {
  const world = await createWorld(seed);
  for (const { runAction, vanIndex, stepSeed } of fc.sample(stepArbitrary, {
    seed,
    numRuns: STEP_COUNT,
    unbiased: true,
  })) {
    await runAction({ world, van: world.vans[vanIndex], random: new SeededRandom(stepSeed) }).catch(
      ignoreExpectedError,
    );
    assertNothingCountedTwice(world);
  }
  await stopFaults(world);

  const { invoices, creditNotes, settlements, rejections } = await assertFinalState(world);
  return {
    operations: world.model.operationCount,
    invoices: invoices.length,
    voids: invoices.filter(({ status }) => status === 'void').length,
    creditNotes: creditNotes.length,
    settlements: settlements.length,
    rejections: rejections.length,
    acceptances: rejections.filter(({ resolution }) => resolution?.decision === 'accepted').length,
  };
}

function ignoreExpectedError(error) {
  if (!EXPECTED_ERROR_CODES.includes(getErrorCode(error))) throw error;
}

/** Wraps a delegate's action with signing in, storage faults, and the restart after a kill. */
function runOnHandheld(runAction) {
  return async (context) => {
    const { world, van, random } = context;
    if (random.hasChance(15))
      van.storage.scheduleFault(
        random.pickItem(['kill', 'kill', 'failure']),
        random.getInteger(0, 8),
      );
    try {
      await connectHandheld(van);
      if (!isSignedIn(van)) return;
      const { store } = van.handheld.delegateWorkspace.delegate.queue;
      const { lastSequence } = store.getState().checkpoint;
      await runWhileObserving(context, runAction);
      world.model.operationCount += store.getState().checkpoint.lastSequence - lastSequence;
    } finally {
      const { isKilled } = van.storage;
      van.storage.clearFault();
      if (isKilled) await van.handheld.restartApp();
    }
  };
}

/** Also checks the balances inside a sync, when an operation is both pulled and still queued. */
async function runWhileObserving(context, runAction) {
  const failures = [];
  const unsubscribe = context.van.handheld.workspace.replica.store.subscribe(() => {
    const [error] = attempt(() => assertNothingCountedTwice(context.world));
    if (error) failures.push(error);
  });
  await runAction(context).catch(ignoreExpectedError).finally(unsubscribe);
  if (failures.length > 0) throw failures[0];
}

/** Does what a delegate does after a sign-out: tries a few times to sign in and get the data. */
async function connectHandheld(van) {
  const { handheld, delegate } = van;
  for (let attemptCount = 0; attemptCount < MAX_CONNECTION_ATTEMPT_COUNT; attemptCount += 1) {
    if (!isSignedIn(van)) await handheld.signIn(delegate.email).catch(ignoreExpectedError);
    else if (!handheld.workspace.replica.store.getState().position)
      await handheld.runSync().catch(ignoreExpectedError);
  }
}

async function stopFaults(world) {
  await officeActions.restoreAccess({ world });
  for (const van of world.vans) {
    await van.network.deliverLateRequests();
    van.handheld.interceptRequest = (request) => request.send();
    // This sync signs the delegate out if a late request has replaced the installation.
    if (isSignedIn(van)) await van.handheld.workspace.sync.runSync();
    await van.handheld.signIn(van.delegate.email);
    await van.handheld.runSync();
  }
  for (const van of world.vans) await van.handheld.runSync();
}
