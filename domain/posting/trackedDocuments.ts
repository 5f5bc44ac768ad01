export interface DocumentChange<Document> {
  before: Document | undefined;
  after: Document;
}

/** The loaded documents of one collection, and the changes that a transaction makes to them. */
export class TrackedDocuments<Document extends { id: string }> {
  private readonly loadedDocuments: ReadonlyMap<string, Document>;
  private readonly changedDocuments = new Map<string, Document>();

  constructor(loadedDocuments: ReadonlyMap<string, Document> = new Map()) {
    this.loadedDocuments = loadedDocuments;
  }

  get(id: string): Document | undefined {
    return this.changedDocuments.get(id) ?? this.loadedDocuments.get(id);
  }

  set(document: Document): void {
    if (document !== this.get(document.id)) this.changedDocuments.set(document.id, document);
  }

  listChanges(): DocumentChange<Document>[] {
    return Array.from(this.changedDocuments.values(), (after) => ({
      before: this.loadedDocuments.get(after.id),
      after,
    }));
  }
}
