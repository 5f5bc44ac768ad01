import type { Payment, PosClass, RejectionReason } from '@/domain/types';

import { isolateDirection } from './format';
import { t } from './i18n';

export function getRejectionText({ code, productName }: RejectionReason): string {
  return t(`rejectionReasons.${code}`, { productName: isolateDirection(productName ?? '') });
}

export function getPaymentTitle(payment: Pick<Payment, 'amount' | 'method'>): string {
  return t(`paymentTitles.${payment.amount < 0 ? 'reversal' : payment.method}`);
}

export function getPosClassText({ name, discountPct }: PosClass): string {
  return discountPct > 0
    ? t('customer.posClassDiscount', { name: isolateDirection(name), percent: discountPct })
    : name;
}
