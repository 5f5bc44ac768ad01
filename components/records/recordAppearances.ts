import type { IconName } from '@/components/ui';
import type { CreditNote, Invoice, Payment } from '@/domain/types';
import type { Tone } from '@/theme';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const RECORD_ICONS = {
  openingBalance: { icon: 'flag', tone: 'accent' },
  invoice: { icon: 'file-text', tone: 'info' },
  void: { icon: 'slash', tone: 'textMuted' },
  payment: { icon: 'arrow-down-left', tone: 'success' },
  reversal: { icon: 'corner-up-left', tone: 'warning' },
  creditNote: { icon: 'rotate-ccw', tone: 'warning' },
} as const satisfies Record<string, Appearance>;

/** Returns `null` for an invoice that counts in the totals. */
export function getUncountedAppearance(invoice: Invoice): Appearance | null {
  if (invoice.status === 'void') return RECORD_ICONS.void;
  return invoice.rejectionReason && { icon: 'alert-circle', tone: 'danger' };
}

export function getPaymentAppearance(payment: Payment): Appearance {
  return payment.amount < 0 ? RECORD_ICONS.reversal : RECORD_ICONS.payment;
}

export function getCreditNoteAppearance({ isCounted }: CreditNote): Appearance {
  return isCounted ? RECORD_ICONS.creditNote : { ...RECORD_ICONS.creditNote, tone: 'textMuted' };
}
