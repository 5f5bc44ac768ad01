import type { Invoice } from '@/domain/types';
import type { SaleTarget } from '@/services/sales/customerDocuments';
import type { DraftTarget } from '@/services/sales/drafts';

import type { ScreenMap } from './types';
import { InvoiceEditorScreen } from '../delegate/editor/InvoiceEditorScreen';
import { InvoiceScreen } from '../delegate/invoices/InvoiceScreen';
import { ReceiptScreen } from '../delegate/payments/ReceiptScreen';
import { CreditNoteScreen } from '../delegate/returns/CreditNoteScreen';
import { ReturnScreen } from '../delegate/returns/ReturnScreen';
import { NewSettlementScreen } from '../delegate/settlements/NewSettlementScreen';
import { SettlementScreen } from '../delegate/settlements/SettlementScreen';
import { SettlementsScreen } from '../delegate/settlements/SettlementsScreen';
import { VanStockScreen } from '../delegate/VanStockScreen';
import { VisitScreen } from '../delegate/visit/VisitScreen';

export type DelegateParams = {
  Visit: SaleTarget;
  InvoiceEditor: DraftTarget;
  Invoice: { invoiceId: string } & NewRecordParams;
  Receipt: { paymentId: string } & NewRecordParams;
  /** The invoice as it was when the form opened. Issuing checks the current one. */
  Return: { invoice: Invoice };
  CreditNote: { creditNoteId: string } & NewRecordParams;
  VanStock: undefined;
  Settlements: undefined;
  NewSettlement: undefined;
  Settlement: { settlementId: string } & NewRecordParams;
};

/** `isNew` is set directly after the record is made, and offers the way back to the tabs. */
type NewRecordParams = { isNew?: boolean };

export const DELEGATE_SCREENS: ScreenMap<DelegateParams> = {
  Visit: VisitScreen,
  InvoiceEditor: InvoiceEditorScreen,
  Invoice: InvoiceScreen,
  Receipt: ReceiptScreen,
  Return: ReturnScreen,
  CreditNote: CreditNoteScreen,
  VanStock: VanStockScreen,
  Settlements: SettlementsScreen,
  NewSettlement: NewSettlementScreen,
  Settlement: SettlementScreen,
};
