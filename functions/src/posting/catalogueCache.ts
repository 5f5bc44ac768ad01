import type { Ledger } from '@/domain/posting/ledger';
import { collectIds, type DocumentReferences } from '@/domain/posting/references';
import type { Collections, Company, Customer, PosClass, Product } from '@/domain/types';

import { firestore } from '../common/admin';
import { findDocuments } from '../common/documents';

type CatalogueCollectionName = 'customers' | 'products' | 'posClasses';

export interface CatalogueCache {
  catalogue: Pick<Ledger, 'company' | CatalogueCollectionName>;
  loadReferences(references: DocumentReferences[]): Promise<void>;
}

/**
 * Holds the shared documents that validation reads, for the duration of one call. They are read
 * outside the transaction, so handhelds that share customers and products never lock each other.
 * A value that is seconds old is harmless, because recently replaced values are accepted anyway.
 */
export function createCatalogueCache(company: Company): CatalogueCache {
  const customers = new Map<string, Customer>();
  const products = new Map<string, Product>();
  const posClasses = new Map<string, PosClass>();

  async function loadCollection<Name extends CatalogueCollectionName>(
    name: Name,
    cachedDocuments: Map<string, Collections[Name]>,
    references: DocumentReferences[],
  ): Promise<void> {
    const missingIds = collectIds(references, name).filter((id) => !cachedDocuments.has(id));
    for (const [id, document] of await findDocuments(firestore, name, missingIds)) {
      if (document.companyId === company.id) cachedDocuments.set(id, document);
    }
  }

  return {
    catalogue: { company, customers, products, posClasses },
    async loadReferences(references) {
      await Promise.all([
        loadCollection('customers', customers, references),
        loadCollection('products', products, references),
        loadCollection('posClasses', posClasses, references),
      ]);
    },
  };
}
