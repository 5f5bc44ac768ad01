import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import { parseMessage } from '@/domain/schemas/messages';

import { formatAmount, formatNumber } from './format';
import { t } from './i18n';

/** The values of the limit placeholders in error and validation texts. */
const LIMIT_VALUES = {
  maxAmount: formatAmount(LIMITS.amount),
  maxQuantity: formatNumber(LIMITS.quantity),
  maxLineCount: formatNumber(LIMITS.invoiceLineCount),
  maxDocumentCount: formatNumber(LIMITS.dailyDocumentCount),
};

export function getErrorCodeText(code: ErrorCode): string {
  return t(`errors.${code}`, LIMIT_VALUES);
}

export function getErrorText(error: unknown): string {
  return getErrorCodeText(getErrorCode(error));
}

/** Translates a schema message. A rule without its own message gets the general text. */
export function getValidationText(message: string): string {
  const { translationKey, limit } = parseMessage(message);
  return t(translationKey, {
    ...LIMIT_VALUES,
    limit: formatNumber(limit),
    defaultValue: t('validation.invalid'),
  });
}
