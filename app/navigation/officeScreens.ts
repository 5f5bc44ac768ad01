import type { ReportScope } from '@/domain/api/reports';
import type { BusinessDate, TransferKind } from '@/domain/types';

import type { ScreenMap } from './types';
import { CreditSettingScreen } from '../office/CreditSettingScreen';
import { CustomerDetailScreen } from '../office/customers/CustomerDetailScreen';
import { CustomerFormScreen } from '../office/customers/CustomerFormScreen';
import { OfficeCreditNoteScreen } from '../office/records/OfficeCreditNoteScreen';
import { OfficeInvoiceScreen } from '../office/records/OfficeInvoiceScreen';
import { OfficePaymentScreen } from '../office/records/OfficePaymentScreen';
import type { RecordKind } from '../office/reports/records/recordKinds';
import { ReportRecordsScreen } from '../office/reports/records/ReportRecordsScreen';
import { ReviewScreen } from '../office/review/ReviewScreen';
import { RouteEditorScreen } from '../office/routes/RouteEditorScreen';
import { SettlementReviewScreen } from '../office/settlements/SettlementReviewScreen';
import { TourAssignScreen } from '../office/tours/TourAssignScreen';
import { TourDetailScreen } from '../office/tours/TourDetailScreen';
import { StockTransferScreen } from '../office/transfers/StockTransferScreen';
import { VanScreen } from '../office/vans/VanScreen';
import { VansScreen } from '../office/vans/VansScreen';

export type OfficeParams = {
  CustomerDetail: { customerId: string };
  /** Without parameters it adds a customer. */
  CustomerForm: { customerId: string } | undefined;
  /** Without `routeId` it creates a route. */
  RouteEditor: { routeId?: string };
  /** Each parameter preselects its field. */
  TourAssign: { routeId?: string; delegateId?: string; date?: BusinessDate };
  TourDetail: { tourId: string };
  Review: undefined;
  ReportRecords: { kind: RecordKind; scope: ReportScope };
  OfficeInvoice: { invoiceId: string };
  OfficePayment: { paymentId: string };
  OfficeCreditNote: { creditNoteId: string };
  Vans: undefined;
  Van: { delegateId: string };
  StockTransfer: { delegateId: string; kind: TransferKind };
  SettlementReview: { settlementId: string };
  CreditSetting: undefined;
};

/** The office is the supervisors and the admin. */
export const OFFICE_SCREENS: ScreenMap<OfficeParams> = {
  CustomerDetail: CustomerDetailScreen,
  CustomerForm: CustomerFormScreen,
  RouteEditor: RouteEditorScreen,
  TourAssign: TourAssignScreen,
  TourDetail: TourDetailScreen,
  Review: ReviewScreen,
  ReportRecords: ReportRecordsScreen,
  OfficeInvoice: OfficeInvoiceScreen,
  OfficePayment: OfficePaymentScreen,
  OfficeCreditNote: OfficeCreditNoteScreen,
  Vans: VansScreen,
  Van: VanScreen,
  StockTransfer: StockTransferScreen,
  SettlementReview: SettlementReviewScreen,
  CreditSetting: CreditSettingScreen,
};
