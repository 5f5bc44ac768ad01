import type { ScreenMap, TabDefinition } from './types';

export type CatalogueParams = Record<never, never>;
export const CATALOGUE_SCREENS: ScreenMap<CatalogueParams> = {};
export const CATALOGUE_TABS: TabDefinition[] = [];
export const CUSTOMER_TABS: TabDefinition[] = [];
