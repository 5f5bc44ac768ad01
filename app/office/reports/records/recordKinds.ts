import { RECORD_ICONS } from '@/components/records/recordAppearances';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export type RecordKind = 'invoices' | 'creditNotes' | 'payments' | 'voidedInvoices' | 'tours';

export const RECORD_APPEARANCES: Record<RecordKind, { icon: IconName; tone: Tone }> = {
  invoices: RECORD_ICONS.invoice,
  creditNotes: RECORD_ICONS.creditNote,
  payments: RECORD_ICONS.payment,
  voidedInvoices: RECORD_ICONS.void,
  tours: { icon: 'truck', tone: 'accent' },
};
