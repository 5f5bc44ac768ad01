import { httpsCallable } from 'firebase/functions';

import * as deployedFunctions from '@/functions/src';

import { ADMIN, createAccessFixture, DELEGATES, MEMBERS, OFFICE } from './callers';

/** Delegates whose token or device is not bound. The function itself must handle them. */
const UNBOUND = ['passwordOnly', 'blockedDevice', 'unassignedDevice'];

/** `otherCompany` is an admin too: it can call these functions, but only on its own documents. */
const ANY_ADMIN = [...ADMIN, 'otherCompany'];
const ANY_OFFICE = [...OFFICE, 'otherCompany'];
const ANY_MEMBER = [...MEMBERS, 'otherCompany'];

/** Who gets past each function's access check. */
const CALLERS_BY_FUNCTION = {
  getAccount: [...ANY_MEMBER, ...UNBOUND],
  replaceTemporaryPassword: [...ANY_MEMBER, ...UNBOUND],
  startDeviceSession: [...DELEGATES, ...UNBOUND],
  getSyncContext: ANY_MEMBER,
  getStatement: ANY_MEMBER,
  importProducts: ANY_ADMIN,
  importCustomers: ANY_ADMIN,
  postOperations: DELEGATES,
  setupCompany: ANY_ADMIN,
  saveCompanySettings: ANY_ADMIN,
  savePerson: ANY_ADMIN,
  issueTemporaryPassword: ANY_ADMIN,
  saveDevice: ANY_ADMIN,
  saveProduct: ANY_ADMIN,
  savePosClass: ANY_ADMIN,
  deletePosClass: ANY_ADMIN,
  saveCreditPolicy: ANY_OFFICE,
  saveCustomer: ANY_OFFICE,
  deleteCustomer: ANY_OFFICE,
  setCustomerArchived: ANY_OFFICE,
  saveRoute: ANY_OFFICE,
  deleteRoute: ANY_OFFICE,
  estimateRoute: ANY_OFFICE,
  assignTours: ANY_OFFICE,
  cancelTour: ANY_OFFICE,
  listDeviceSyncTimes: ANY_OFFICE,
  resolveRejection: ANY_OFFICE,
  acknowledgeReviewFlag: ANY_OFFICE,
  getReport: ANY_OFFICE,
  transferStock: ANY_OFFICE,
  approveSettlement: ANY_OFFICE,
  reversePayment: ANY_OFFICE,
};

let fixture;
beforeAll(async () => {
  fixture = await createAccessFixture();
});

/** Input is validated after access, so an empty request tells the two refusals apart. */
async function isCallPermitted(client, functionName) {
  try {
    await httpsCallable(client.firebase.functions, functionName)({});
    return true;
  } catch (error) {
    if (['functions/permission-denied', 'functions/unauthenticated'].includes(error.code))
      return false;
    if (error.code === 'functions/invalid-argument') return true;
    throw error;
  }
}

it('has a row for every deployed function', () => {
  expect(new Set(Object.keys(CALLERS_BY_FUNCTION))).toEqual(
    new Set(Object.keys(deployedFunctions)),
  );
});

it.each(Object.entries(CALLERS_BY_FUNCTION))(
  'permits %s only to %j',
  async (functionName, callerNames) => {
    expect(
      await fixture.listAllowedCallers((client) => isCallPermitted(client, functionName)),
    ).toEqual(new Set(callerNames));
  },
);
