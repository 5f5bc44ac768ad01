export type CatalogueErrorCode = never;
export type CatalogueCallables = object;
