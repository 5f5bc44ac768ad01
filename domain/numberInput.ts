import Big from 'big.js';

import { LIMITS } from './limits';
import type { MinorUnits } from './types';

const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;
const DECIMAL_SEPARATOR_PATTERN = /[,\u066B]/;
const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  // In both Unicode ranges, the low four bits of the code point are the digit's value.
  return text.replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

/**
 * Parses keypad input, where a point or a comma is the decimal separator and there is no group
 * separator. Returns `null` unless `text` is a number with at most `maxDecimalCount` decimals.
 */
export function parseDecimal(text: string, maxDecimalCount: number): number | null {
  const normalizedText = normalizeDigits(text.trim()).replace(DECIMAL_SEPARATOR_PATTERN, '.');
  const decimalCount = normalizedText.split('.')[1]?.length ?? 0;
  const value = Number(normalizedText);
  const isValid =
    DECIMAL_PATTERN.test(normalizedText) &&
    decimalCount <= maxDecimalCount &&
    Number.isFinite(value);
  return isValid ? value : null;
}

/** Returns `null` unless `text` is a positive quantity within the limit, with at most 3 decimals. */
export function parseQuantity(text: string): number | null {
  const qty = parseDecimal(text, 3);
  return qty !== null && qty > 0 && qty <= LIMITS.quantity ? qty : null;
}

/** Parses an amount in major units. `1,000` has three decimals and is invalid, not 1.00. */
export function parseAmount(text: string): MinorUnits | null {
  const majorUnits = parseDecimal(text, 2);
  return majorUnits === null ? null : Big(majorUnits).times(100).toNumber();
}
