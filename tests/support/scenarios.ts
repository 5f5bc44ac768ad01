import { randomUUID } from 'node:crypto';

import type { HeadlessClient, Sale } from '@/dev/headless/headlessClient';
import { AppError } from '@/domain/errors';
import { getInvoiceRejectionId } from '@/domain/posting/reviewItems';
import type { OperationOf } from '@/domain/types';
import { createEnvelope } from '@/services/sync/push';

import type { HandheldFixture } from './company';
import { updateServerDocument } from './server';

/** Issues the standard sale, and deactivates its product before the sync. */
export async function createRejectedInvoice(
  { handheld, product, standardSale }: HandheldFixture,
  sale: Partial<Sale> = {},
) {
  const invoice = await handheld.issueInvoice({ ...standardSale, ...sale });
  await updateServerDocument('products', product.id, { active: false });
  await handheld.runSync();
  return { invoice, rejectionId: getInvoiceRejectionId(invoice.id) };
}

/** Lets the next request of `methodName` reach the server, and drops its response. */
export function dropNextResponse(client: HeadlessClient, methodName: string) {
  client.interceptRequest = async (request) => {
    const response = await request.send();
    if (request.methodName !== methodName) return response;
    client.interceptRequest = (nextRequest) => nextRequest.send();
    throw new AppError('unreachable', `Response dropped: method=${methodName}`);
  };
}

/** Posts the standard sale as a modified client would, after `modifyOperation` has changed it. */
export async function postModifiedSale(
  { handheld, standardSale }: HandheldFixture,
  modifyOperation: (operation: OperationOf<'issueInvoice'>) => void,
  sequence?: number,
) {
  await handheld.issueInvoice(standardSale);
  return postModifiedOperation(handheld, modifyOperation, sequence);
}

/** Posts a changed copy of the first queued operation instead of the original. */
export async function postModifiedOperation(
  handheld: HeadlessClient,
  modifyOperation,
  sequence?: number,
) {
  const { queue } = handheld.delegateWorkspace.delegate;
  const [entry] = queue.store.getState().entries;
  const operation = { ...JSON.parse(entry.content), id: randomUUID() };
  modifyOperation(operation);

  const envelope = createEnvelope(queue.installation, {
    sequence: sequence ?? entry.sequence,
    operation,
    content: JSON.stringify(operation),
  });
  await handheld.dependencies.backend.uploadOperations([envelope]);
  return handheld.callFunction('postOperations', {});
}
