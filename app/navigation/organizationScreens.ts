import type { AccountLink, ScreenMap, TabDefinition } from './types';

export type OrganizationParams = Record<never, never>;
export const ORGANIZATION_SCREENS: ScreenMap<OrganizationParams> = {};
export const ORGANIZATION_TABS: TabDefinition[] = [];
export const COMPANY_SETTINGS_LINKS: AccountLink[] = [];
export const CREDIT_SETTING_LINKS: AccountLink[] = [];
