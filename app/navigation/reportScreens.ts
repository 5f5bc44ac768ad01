import type { ReportScope } from '@/domain/api/reports';
import { t } from '@/lib/i18n';

import type { AccountLink, ScreenMap, TabDefinition } from './types';
import { OfficeInvoiceScreen } from '../common/records/OfficeInvoiceScreen';
import { OfficePaymentScreen } from '../common/records/OfficePaymentScreen';
import type { RecordKind } from '../supervisor/reports/records/recordKinds';
import { ReportRecordsScreen } from '../supervisor/reports/records/ReportRecordsScreen';
import { AdminReportsScreen, ReportsTabScreen } from '../supervisor/reports/ReportsScreen';

export type ReportParams = {
  AdminReports: undefined;
  ReportRecords: { kind: RecordKind; scope: ReportScope };
  OfficeInvoice: { invoiceId: string };
  OfficePayment: { paymentId: string };
};

export const REPORT_SCREENS: ScreenMap<ReportParams> = {
  AdminReports: AdminReportsScreen,
  ReportRecords: ReportRecordsScreen,
  OfficeInvoice: OfficeInvoiceScreen,
  OfficePayment: OfficePaymentScreen,
};

export const REPORT_TABS: TabDefinition[] = [
  { name: 'Reports', icon: 'bar-chart-2', component: ReportsTabScreen },
];

export const REPORT_LINKS: AccountLink[] = [
  { screenName: 'AdminReports', icon: 'bar-chart-2', title: t('common.tabs.Reports') },
];
