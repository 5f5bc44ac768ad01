import type { ScreenMap } from './types';

export type DelegateAccountParams = Record<never, never>;
export type OfficeAccountParams = Record<never, never>;
export const DELEGATE_ACCOUNT_SCREENS: ScreenMap<DelegateAccountParams> = {};
export const OFFICE_ACCOUNT_SCREENS: ScreenMap<OfficeAccountParams> = {};
