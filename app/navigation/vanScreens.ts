import type { AccountLink, ScreenMap } from './types';

export type DelegateVanParams = Record<never, never>;
export type OfficeVanParams = Record<never, never>;
export const DELEGATE_VAN_SCREENS: ScreenMap<DelegateVanParams> = {};
export const OFFICE_VAN_SCREENS: ScreenMap<OfficeVanParams> = {};
export const ADMIN_VAN_LINKS: AccountLink[] = [];
