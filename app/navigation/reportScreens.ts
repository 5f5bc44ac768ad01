import type { AccountLink, ScreenMap, TabDefinition } from './types';
import { OfficeInvoiceScreen } from '../common/records/OfficeInvoiceScreen';
import { OfficePaymentScreen } from '../common/records/OfficePaymentScreen';

export type ReportParams = {
  OfficeInvoice: { invoiceId: string };
  OfficePayment: { paymentId: string };
};

export const REPORT_SCREENS: ScreenMap<ReportParams> = {
  OfficeInvoice: OfficeInvoiceScreen,
  OfficePayment: OfficePaymentScreen,
};
export const REPORT_TABS: TabDefinition[] = [];
export const REPORT_LINKS: AccountLink[] = [];
