import { initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';

import type { CallableInput, CallableName, CallableOutput } from '@/domain/api';
import { createDraftLine } from '@/domain/drafts';
import { AppError } from '@/domain/errors';
import type {
  CollectionName,
  CreditNote,
  EpochMs,
  Invoice,
  Payment,
  ReturnedItem,
  Settlement,
  VisitReference,
} from '@/domain/types';
import { createBackend } from '@/lib/backend/createBackend';
import { createFirebaseClient } from '@/lib/backend/firebaseClient';
import type { Backend, DocumentQuery } from '@/lib/backend/types';
import type { ServiceDependencies } from '@/services/dependencies';
import { saveDraftLines } from '@/services/sales/drafts';
import { issueInvoice, type SaleTerms } from '@/services/sales/issueInvoice';
import { recordPayment, type PaymentRequest } from '@/services/sales/recordPayment';
import { issueCreditNote } from '@/services/sales/returns';
import { submitSettlement, type SettlementRequest } from '@/services/sales/settlements';
import { Session } from '@/services/session/session';
import {
  assertDelegateWorkspace,
  type DelegateWorkspace,
  type Workspace,
} from '@/services/workspace';

import { assertQueryIndexed } from './assertQueryIndexed';
import { connectEmulators, getEmulatorOptions } from '../emulators/connect';
import { DEV_PASSWORD } from '../logins';
import { getRequired } from './getRequired';
import { MemoryStorage } from './memoryStorage';

export interface Sale extends Partial<VisitReference> {
  customerId: string;
  lines: { productId: string; qty: number }[];
  terms?: SaleTerms;
}

export interface BackendRequest {
  methodName: keyof Backend;
  parameters: unknown[];
  send(): Promise<unknown>;
}

/** These methods read or change only the device's own Auth state. */
const LOCAL_METHOD_NAMES: (keyof Backend)[] = ['signOut', 'getIdentity'];

/** The app without its screens: the real session, queue and sync, connected to the emulators. */
export class HeadlessClient {
  readonly firebase = connectEmulators(
    createFirebaseClient(initializeApp(getEmulatorOptions(), randomUUID()), inMemoryPersistence),
  );
  readonly storage: MemoryStorage;
  readonly reportedErrors: unknown[] = [];
  readonly dependencies: ServiceDependencies;
  session: Session;
  isOffline = false;
  /** The device clock; `null` follows the real time. */
  fixedTime: EpochMs | null = null;
  /** Sees every network request. Replace it to add latency or faults. */
  interceptRequest = (request: BackendRequest): Promise<unknown> => request.send();

  constructor(hardwareId: string = randomUUID(), storage = new MemoryStorage()) {
    this.storage = storage;
    this.dependencies = {
      backend: this.wrapBackend(createBackend(this.firebase)),
      storage,
      createId: randomUUID,
      getTime: () => this.fixedTime ?? Date.now(),
      getHardwareId: () => Promise.resolve(hardwareId),
      reportError: (error) => this.reportedErrors.push(error),
    };
    this.session = new Session(this.dependencies);
  }

  get workspace(): Workspace {
    const state = this.session.store.getState();
    if (state.status !== 'signedIn')
      throw new Error(`Client is not signed in: state=${JSON.stringify(state)}`);
    return state.workspace;
  }

  get delegateWorkspace(): DelegateWorkspace {
    const { workspace } = this;
    assertDelegateWorkspace(workspace);
    return workspace;
  }

  get pendingCount(): number {
    return this.delegateWorkspace.delegate.queue.store.getState().entries.length;
  }

  signIn(email: string, password = DEV_PASSWORD): Promise<void> {
    return this.session.signIn({ email, password });
  }

  /** Discards everything in memory and loads the app from storage. */
  async restartApp(): Promise<void> {
    const state = this.session.store.getState();
    if (state.status === 'signedIn') state.workspace.close();
    this.session = new Session(this.dependencies);
    await this.session.restoreSession();
  }

  /** Throws when the sync fails. */
  async runSync(): Promise<void> {
    const errorCode = await this.workspace.sync.runSync();
    if (errorCode)
      throw new AppError(errorCode, `Sync failed: errorCode=${errorCode}`, {
        cause: this.reportedErrors.at(-1),
      });
  }

  callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>> {
    return this.dependencies.backend.callFunction(name, input);
  }

  async issueInvoice({
    customerId,
    lines,
    terms = 'credit',
    tourId = null,
    visitId = null,
  }: Sale): Promise<Invoice> {
    const workspace = this.delegateWorkspace;
    const { products } = workspace.replica.store.getState();
    const draftId = randomUUID();
    const draftLines = lines.map(({ productId, qty }) =>
      createDraftLine(getRequired(products, productId), qty),
    );
    await saveDraftLines(workspace, { draftId, customerId, tourId, visitId }, draftLines);
    await issueInvoice(workspace, draftId, terms);
    return this.getInvoice(draftId);
  }

  async recordPayment(
    request: Pick<PaymentRequest, 'customerId' | 'amount'> & Partial<PaymentRequest>,
  ): Promise<Payment> {
    const workspace = this.delegateWorkspace;
    const fullRequest: PaymentRequest = {
      paymentId: randomUUID(),
      method: 'cash',
      reference: null,
      invoiceId: null,
      tourId: null,
      visitId: null,
      ...request,
    };
    await recordPayment(workspace, fullRequest);
    return getRequired(workspace.delegate.projection.getState().payments, fullRequest.paymentId);
  }

  async returnGoods(invoiceId: string, items: ReturnedItem[]): Promise<CreditNote> {
    const workspace = this.delegateWorkspace;
    const creditNoteId = randomUUID();
    await issueCreditNote(workspace, { creditNoteId, invoiceId, items, reason: 'Not needed' });
    return getRequired(workspace.delegate.projection.getState().creditNotes, creditNoteId);
  }

  async submitSettlement(request: Partial<SettlementRequest> = {}): Promise<Settlement> {
    const workspace = this.delegateWorkspace;
    const fullRequest: SettlementRequest = {
      settlementId: randomUUID(),
      countedCash: 0,
      countedCheques: 0,
      expenses: [],
      stockCounts: [],
      note: null,
      ...request,
    };
    await submitSettlement(workspace, fullRequest);
    return getRequired(
      workspace.delegate.projection.getState().settlements,
      fullRequest.settlementId,
    );
  }

  /** Returns the invoice as the handheld shows it. */
  getInvoice(invoiceId: string): Invoice {
    return getRequired(this.delegateWorkspace.delegate.projection.getState().invoices, invoiceId);
  }

  private wrapBackend(backend: Backend): Backend {
    const methods = Object.entries(backend) as [
      keyof Backend,
      (...parameters: unknown[]) => Promise<unknown>,
    ][];
    const wrappedMethods = methods.map(([methodName, method]) => {
      const sendWrappedRequest = async (...parameters: unknown[]): Promise<unknown> => {
        if (this.isOffline)
          throw new AppError('unreachable', `Client is offline: method=${methodName}`);
        if (methodName === 'queryDocuments')
          assertQueryIndexed(parameters[0] as DocumentQuery<CollectionName>);
        return this.interceptRequest({ methodName, parameters, send: () => method(...parameters) });
      };
      return [methodName, LOCAL_METHOD_NAMES.includes(methodName) ? method : sendWrappedRequest];
    });
    return Object.fromEntries(wrappedMethods) as Backend;
  }
}
