import type { RejectionDecision } from '@/domain/api/review';
import type { Rejection } from '@/domain/types';
import { MAX_EXACT_REVIEW_COUNT } from '@/hooks/review';
import { t } from '@/lib/i18n';

export function formatReviewCount(count: number): string {
  return count > MAX_EXACT_REVIEW_COUNT ? `${MAX_EXACT_REVIEW_COUNT}+` : String(count);
}

export function describeConsequence(
  { kind, invoiceId }: Rejection,
  decision: RejectionDecision['decision'],
): string {
  return invoiceId !== null && (kind === 'invoice' || kind === 'void')
    ? t(`review.consequences.${kind}.${decision}`)
    : t('review.consequences.other');
}
