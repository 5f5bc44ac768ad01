import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export type RecordKind = 'invoices' | 'payments' | 'voidedInvoices' | 'tours';

export const RECORD_APPEARANCES: Record<RecordKind, { icon: IconName; tone: Tone }> = {
  invoices: { icon: 'file-text', tone: 'info' },
  payments: { icon: 'arrow-down-left', tone: 'success' },
  voidedInvoices: { icon: 'slash', tone: 'textMuted' },
  tours: { icon: 'truck', tone: 'accent' },
};
