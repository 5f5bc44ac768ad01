import { normalizeDigits } from './numberInput';

/** Digits, with the spaces that packaging prints between their groups. */
const NUMERIC_BARCODE_PATTERN = /^[\d ]+$/;
const UPC_A_LENGTH = 12;

/**
 * Returns the form in which a barcode is stored and compared. A UPC-A code becomes its EAN-13 form,
 * with a leading 0, because scanners report the same symbol in either form.
 */
export function normalizeBarcode(text: string): string {
  const barcode = normalizeDigits(text.trim());
  if (!NUMERIC_BARCODE_PATTERN.test(barcode)) return barcode;
  const digits = barcode.replace(/ /g, '');
  return digits.length === UPC_A_LENGTH ? `0${digits}` : digits;
}
