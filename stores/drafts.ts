import { keyBy, omit } from 'es-toolkit';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseJson } from '@/domain/json';
import type { InvoiceDraft } from '@/domain/types';
import type { ScopedStorage } from '@/lib/storage';

const KEY_PREFIX = 'drafts/';

export interface DraftsState {
  draftsById: Record<string, InvoiceDraft>;
}

/** A delegate's unissued invoices. A change shows at once, and stays in memory if saving fails. */
export class Drafts {
  readonly store: StoreApi<DraftsState>;
  private readonly storage: ScopedStorage;
  private readonly runInOrder = pLimit(1);

  private constructor(storage: ScopedStorage, drafts: InvoiceDraft[]) {
    this.storage = storage;
    this.store = createStore(() => ({ draftsById: keyBy(drafts, (draft) => draft.id) }));
  }

  /** `isIssued` excludes a draft that the app had no time to remove after issuing it. */
  static async load(
    storage: ScopedStorage,
    isIssued: (draftId: string) => boolean,
  ): Promise<Drafts> {
    const values = await storage.readValues(await storage.listKeys(KEY_PREFIX));
    const drafts = [...values.values()].flatMap((json) => {
      const draft = parseJson(json) as InvoiceDraft | null;
      return draft?.lines && !isIssued(draft.id) ? [draft] : [];
    });
    return new Drafts(storage, drafts);
  }

  findDraft(draftId: string): InvoiceDraft | undefined {
    return this.store.getState().draftsById[draftId];
  }

  saveDraft(draft: InvoiceDraft): Promise<void> {
    this.store.setState(({ draftsById }) => ({ draftsById: { ...draftsById, [draft.id]: draft } }));
    return this.runInOrder(() =>
      this.storage.writeValue(KEY_PREFIX + draft.id, JSON.stringify(draft)),
    );
  }

  removeDrafts(draftIds: string[]): Promise<void> {
    this.store.setState(({ draftsById }) => ({ draftsById: omit(draftsById, draftIds) }));
    return this.runInOrder(() => this.storage.removeValues(draftIds.map((id) => KEY_PREFIX + id)));
  }
}
