import type { Invoice } from '@/domain/types';

import type { ScreenMap } from './types';
import { OfficeCreditNoteScreen } from '../common/records/OfficeCreditNoteScreen';
import { StatementScreen } from '../common/statements/StatementScreen';
import { CreditNoteScreen } from '../delegate/returns/CreditNoteScreen';
import { ReturnScreen } from '../delegate/returns/ReturnScreen';

type StatementParams = { Statement: { customerId: string } };

export type DelegateAccountParams = StatementParams & {
  /** The invoice as it was when the form opened. Issuing checks the current one. */
  Return: { invoice: Invoice };
  /** `isNew` is set directly after issuing, and offers the way back to the tabs. */
  CreditNote: { creditNoteId: string; isNew?: boolean };
};

export type OfficeAccountParams = StatementParams & {
  OfficeCreditNote: { creditNoteId: string };
};

export const DELEGATE_ACCOUNT_SCREENS: ScreenMap<DelegateAccountParams> = {
  Statement: StatementScreen,
  Return: ReturnScreen,
  CreditNote: CreditNoteScreen,
};

export const OFFICE_ACCOUNT_SCREENS: ScreenMap<OfficeAccountParams> = {
  Statement: StatementScreen,
  OfficeCreditNote: OfficeCreditNoteScreen,
};
