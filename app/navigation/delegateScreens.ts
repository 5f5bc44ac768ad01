import type { SaleTarget } from '@/services/sales/customerDocuments';
import type { DraftTarget } from '@/services/sales/drafts';

import type { ScreenMap, TabDefinition } from './types';
import { CustomersScreen } from '../delegate/CustomersScreen';
import { InvoiceEditorScreen } from '../delegate/editor/InvoiceEditorScreen';
import { InvoiceScreen } from '../delegate/invoices/InvoiceScreen';
import { InvoicesScreen } from '../delegate/invoices/InvoicesScreen';
import { ReceiptScreen } from '../delegate/payments/ReceiptScreen';
import { SyncScreen } from '../delegate/sync/SyncScreen';
import { TodayScreen } from '../delegate/today/TodayScreen';
import { VisitScreen } from '../delegate/visit/VisitScreen';

export type DelegateParams = {
  Visit: SaleTarget;
  InvoiceEditor: DraftTarget;
  /** `isNew` is set directly after issuing, and offers the way to the next stop. */
  Invoice: { invoiceId: string; isNew?: boolean };
  Receipt: { paymentId: string; isNew?: boolean };
};

export const DELEGATE_SCREENS: ScreenMap<DelegateParams> = {
  Visit: VisitScreen,
  InvoiceEditor: InvoiceEditorScreen,
  Invoice: InvoiceScreen,
  Receipt: ReceiptScreen,
};

export const DELEGATE_TABS: TabDefinition[] = [
  { name: 'Today', icon: 'map-pin', component: TodayScreen },
  { name: 'Customers', icon: 'shopping-bag', component: CustomersScreen },
  { name: 'Invoices', icon: 'file-text', component: InvoicesScreen },
  { name: 'Sync', icon: 'refresh-cw', component: SyncScreen },
];
