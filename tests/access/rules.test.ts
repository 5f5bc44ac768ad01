import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { firestore } from '@/functions/src/common/admin';
import { createHandheldFixture, signInClient } from '@/tests/support/company';

import { ADMIN, createAccessFixture, MEMBERS, OFFICE } from './callers';

const OFFICE_AND_OWNER = [...OFFICE, 'owner'];

/** Who can read a document of each collection that belongs to the owner and their company. */
const READERS_BY_COLLECTION = {
  companies: MEMBERS,
  products: MEMBERS,
  posClasses: MEMBERS,
  customers: MEMBERS,
  users: [...OFFICE_AND_OWNER, 'passwordOnly', 'blockedDevice', 'unassignedDevice'],
  devices: ADMIN,
  installations: ADMIN,
  routes: OFFICE,
  reviewFlags: OFFICE,
  tours: OFFICE_AND_OWNER,
  invoices: OFFICE_AND_OWNER,
  payments: OFFICE_AND_OWNER,
  creditNotes: OFFICE_AND_OWNER,
  vans: OFFICE_AND_OWNER,
  stockMovements: OFFICE_AND_OWNER,
  settlements: OFFICE_AND_OWNER,
  openingBalances: OFFICE,
  rejections: OFFICE_AND_OWNER,
  operations: ['owner'],
  dailySummaries: [],
  monthlySummaries: [],
  setupGrants: [],
  uniqueKeys: [],
  customerLookups: [],
};

let fixture;
beforeAll(async () => {
  fixture = await createAccessFixture();
});

async function isPermitted(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

function listPermittedCallers(sendRequest) {
  return fixture.listAllowedCallers((client) =>
    isPermitted(sendRequest(client.firebase.firestore)),
  );
}

function getOwnerFields() {
  return {
    companyId: fixture.companyId,
    delegateId: fixture.delegate.id,
    ownerUid: fixture.delegate.id,
  };
}

async function createOwnedDocument(collectionName) {
  if (collectionName === 'companies') return `companies/${fixture.companyId}`;
  if (collectionName === 'users') return `users/${fixture.delegate.id}`;
  const path = `${collectionName}/${randomUUID()}`;
  await firestore.doc(path).set(getOwnerFields());
  return path;
}

it('has a row for every collection in the rules and the data model', () => {
  const ruleNames = readFileSync('firestore.rules', 'utf8').match(/(?<=^ {4}match \/)\w+/gm);
  const modelNames = readFileSync('domain/types/collections.ts', 'utf8')
    .split('interface Collections')[1]
    .match(/\w+(?=:)/g);

  expect(new Set(Object.keys(READERS_BY_COLLECTION))).toEqual(
    new Set([...ruleNames, ...modelNames]),
  );
});

describe.each(Object.entries(READERS_BY_COLLECTION))('%s', (collectionName, readerNames) => {
  let path;
  beforeAll(async () => {
    path = await createOwnedDocument(collectionName);
  });

  it(`is read by: ${readerNames.join(', ') || 'nobody'}`, async () => {
    expect(await listPermittedCallers((database) => getDoc(doc(database, path)))).toEqual(
      new Set(readerNames),
    );
  });

  it('cannot be listed across companies', async () => {
    expect(
      await listPermittedCallers((database) => getDocs(collection(database, collectionName))),
    ).toEqual(new Set());
  });

  it('cannot be created with only ownership fields', async () => {
    expect(
      await listPermittedCallers((database) =>
        setDoc(doc(database, collectionName, randomUUID()), getOwnerFields()),
      ),
    ).toEqual(new Set());
  });

  it('cannot be given a role or a balance', async () => {
    expect(
      await listPermittedCallers((database) =>
        updateDoc(doc(database, path), { role: 'admin', balance: 1 }),
      ),
    ).toEqual(new Set());
  });

  it('cannot be deleted', async () => {
    expect(await listPermittedCallers((database) => deleteDoc(doc(database, path)))).toEqual(
      new Set(),
    );
  });
});

it.each(['users', 'invoices'])(
  "lets only the office list the company's %s",
  async (collectionName) => {
    const listDocuments = (database) =>
      getDocs(
        query(collection(database, collectionName), where('companyId', '==', fixture.companyId)),
      );

    expect(await listPermittedCallers(listDocuments)).toEqual(new Set(OFFICE));
  },
);

it.each(['users', 'setupGrants'])(
  'does not let a self-registered account create its own document in %s',
  async (collectionName) => {
    const { auth, firestore: database } = fixture.clients.selfRegistered.firebase;
    const fields = { companyId: fixture.companyId, role: 'admin', active: true };

    expect(
      await isPermitted(setDoc(doc(database, collectionName, auth.currentUser.uid), fields)),
    ).toBe(false);
  },
);

describe('uploading an operation', () => {
  function buildEnvelope(handheld, fields = {}) {
    const { id, companyId, delegateId } = handheld.delegateWorkspace.delegate.queue.installation;
    return {
      id: randomUUID(),
      companyId,
      ownerUid: delegateId,
      installationId: id,
      sequence: 1,
      content: '{}',
      ...fields,
    };
  }

  function writeEnvelope(database, envelope) {
    return setDoc(doc(database, 'operations', envelope.id), envelope);
  }

  function isUploadPermitted(handheld, envelope) {
    return isPermitted(writeEnvelope(handheld.firebase.firestore, envelope));
  }

  it('is permitted only to its owner on the bound device', async () => {
    expect(
      await listPermittedCallers((database) =>
        writeEnvelope(database, buildEnvelope(fixture.handheld)),
      ),
    ).toEqual(new Set(['owner']));
  });

  it('can be repeated with identical content, only by its owner', async () => {
    const envelope = buildEnvelope(fixture.handheld);
    await writeEnvelope(fixture.handheld.firebase.firestore, envelope);

    expect(await listPermittedCallers((database) => writeEnvelope(database, envelope))).toEqual(
      new Set(['owner']),
    );
  });

  it.each([{ content: '{"total":1}' }, { sequence: 2 }])(
    'cannot be repeated with %j',
    async (fields) => {
      const envelope = buildEnvelope(fixture.handheld);
      await writeEnvelope(fixture.handheld.firebase.firestore, envelope);

      expect(await isUploadPermitted(fixture.handheld, { ...envelope, ...fields })).toBe(false);
    },
  );

  it.each([
    { ownerUid: 'other' },
    { companyId: 'other' },
    { installationId: 'other' },
    { sequence: 0 },
    { sequence: 1.5 },
    { content: {} },
    { posted: true },
    { id: 'a b' },
  ])('is denied with %j', async (fields) => {
    expect(await isUploadPermitted(fixture.handheld, buildEnvelope(fixture.handheld, fields))).toBe(
      false,
    );
  });

  it('is denied to an installation that has been replaced', async () => {
    const { handheld, delegate, device } = await createHandheldFixture();
    await signInClient(delegate, device.deviceId);

    expect(await isUploadPermitted(handheld, buildEnvelope(handheld))).toBe(false);
  });
});
