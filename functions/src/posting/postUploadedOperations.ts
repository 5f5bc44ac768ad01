import type { Transaction } from 'firebase-admin/firestore';

import {
  parseEnvelope,
  postOperation,
  rejectMalformedEnvelope,
} from '@/domain/posting/operationPosting';
import { getOperationReferences } from '@/domain/posting/references';
import type { Company, Installation, OperationEnvelope } from '@/domain/types';

import { createCatalogueCache, type CatalogueCache } from './catalogueCache';
import { commitLedger } from './commitLedger';
import { loadLedger } from './loadLedger';
import { firestore } from '../common/admin';
import {
  createCompanyQuery,
  getCollection,
  loadDocument,
  runQuery,
  updateDocument,
} from '../common/documents';

const MAX_BATCH_OPERATION_COUNT = 50;
/** Keeps a transaction of large invoices well below Firestore's request limit of 10 MiB. */
const MAX_BATCH_CONTENT_LENGTH = 1_000_000;

interface PostingProgress {
  postedSequence: number;
  hasMore: boolean;
}

/** Posts the installation's uploaded operations in order, until a gap or until `deadlineMs`. */
export async function postUploadedOperations(
  company: Company,
  installation: Installation,
  deadlineMs: number,
): Promise<PostingProgress> {
  const catalogueCache = createCatalogueCache(company);
  let { postedSequence } = installation;
  do {
    // Operations are immutable, so they need no lock.
    const envelopes = await loadEnvelopesAfter(installation.id, postedSequence);
    if (envelopes[0]?.sequence !== postedSequence + 1) return { postedSequence, hasMore: false };
    postedSequence = await firestore.runTransaction((transaction) =>
      postBatch(transaction, catalogueCache, installation.id, envelopes),
    );
  } while (Date.now() < deadlineMs);
  return { postedSequence, hasMore: true };
}

/**
 * Posts what the installations of one device or one delegate have uploaded. Call it after ending
 * their access, because the handheld can no longer request the posting itself.
 */
export async function postRemainingOperations(
  companyId: string,
  field: 'deviceDocumentId' | 'delegateId',
  id: string,
): Promise<void> {
  const [company, installations] = await Promise.all([
    loadDocument(firestore, 'companies', companyId),
    runQuery(createCompanyQuery('installations', companyId).where(field, '==', id)),
  ]);
  for (const installation of installations)
    await postUploadedOperations(company, installation, Infinity);
}

function loadEnvelopesAfter(
  installationId: string,
  postedSequence: number,
): Promise<OperationEnvelope[]> {
  return runQuery(
    getCollection('operations')
      .where('installationId', '==', installationId)
      .where('sequence', '>', postedSequence)
      .orderBy('sequence')
      .limit(MAX_BATCH_OPERATION_COUNT),
  );
}

/** The effects and the new `postedSequence` commit together, so each operation applies once. */
async function postBatch(
  transaction: Transaction,
  catalogueCache: CatalogueCache,
  installationId: string,
  envelopes: OperationEnvelope[],
): Promise<number> {
  const installation = await loadDocument(transaction, 'installations', installationId);
  const batch = selectBatch(envelopes, installation.postedSequence).map((envelope) => ({
    envelope,
    operation: parseEnvelope(envelope),
  }));
  if (batch.length === 0) return installation.postedSequence;

  const context = { author: installation, latestBusinessDate: installation.latestBusinessDate };
  const references = batch.map(({ operation }) =>
    operation ? getOperationReferences(operation) : {},
  );
  const ledger = await loadLedger(transaction, catalogueCache, context, references);
  for (const { envelope, operation } of batch) {
    if (operation) postOperation(ledger, operation);
    else rejectMalformedEnvelope(ledger, envelope);
  }

  const postedSequence = installation.postedSequence + batch.length;
  await commitLedger(transaction, ledger, { id: installationId, postedSequence });
  updateDocument(transaction, 'installations', installationId, {
    postedSequence,
    latestBusinessDate: ledger.latestBusinessDate,
  });
  return postedSequence;
}

/** Returns the envelopes that directly follow `postedSequence`, one for each sequence. */
function selectBatch(envelopes: OperationEnvelope[], postedSequence: number): OperationEnvelope[] {
  const batch: OperationEnvelope[] = [];
  let contentLength = 0;
  for (const envelope of envelopes) {
    if (envelope.sequence !== postedSequence + batch.length + 1) continue;
    batch.push(envelope);
    contentLength += envelope.content.length;
    if (contentLength > MAX_BATCH_CONTENT_LENGTH) break;
  }
  return batch;
}
