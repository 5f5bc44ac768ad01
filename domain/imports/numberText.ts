import Big from 'big.js';

const CURRENCY_SYMBOL = String.raw`[A-Z]{0,2}[$£¥\u20A0-\u20C1\uFDFC]`;
const LATIN_ABBREVIATION = String.raw`(SR|Rs|kr|Fr|zł|Kč|Dhs?)\.?`;
/** Two letters with a full stop between them, as for the riyal and the dirham. */
const ARABIC_ABBREVIATION = String.raw`[\u0621-\u064A]\.\s?[\u0621-\u064A]\.?`;
const ARABIC_NAMES = ['ريال', 'درهم', 'دينار', 'جنيه'];
const CURRENCY_SIGN_PATTERN = new RegExp(
  [CURRENCY_SYMBOL, LATIN_ABBREVIATION, ARABIC_ABBREVIATION, ...ARABIC_NAMES].join('|'),
  'i',
);
/** The text before the first digit, and after the last one. */
const AFFIX_PATTERN = /^\D+|\D+$/g;
/** A leading or trailing minus sign, or the brackets of accounting. */
const NEGATIVE_PATTERN = /^[-−](.+)$|^(.*\d)\s*[-−]$|^\((.+)\)$/;
/** These separate groups whichever the decimal mark is. */
const GROUP_SEPARATOR_PATTERN = /[\s'’\u066C]/g;
const ARABIC_DECIMAL_MARK = '\u066B';

/** Groups have three digits, or two before the last group as in India. */
const NUMBER_PATTERNS = {
  '.': /^\+?(\d*|[1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.(\d+))?(E[+-]\d\d?)?$/i,
  ',': /^\+?(\d*|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d+))?(E[+-]\d\d?)?$/i,
};

/** Removes a currency sign, and the code `currency`. The code of another currency stays. */
export function removeCurrency(text: string, currency: string): string {
  return text
    .replace(AFFIX_PATTERN, (affix) =>
      affix.toUpperCase().replace(currency, '').replace(CURRENCY_SIGN_PATTERN, ''),
    )
    .trim();
}

/**
 * Returns a number as plain decimal text without trailing zeros, such as `-1234.5`, or `null` when
 * `text` is not a number with `decimalMark`.
 */
export function parseNumberText(text: string, decimalMark: '.' | ','): string | null {
  const negatedText = NEGATIVE_PATTERN.exec(text)?.slice(1).find(Boolean);
  const unsignedText = (negatedText ?? text)
    .trim()
    .replace(GROUP_SEPARATOR_PATTERN, ' ')
    .replace(ARABIC_DECIMAL_MARK, decimalMark);
  const [, integerPart = '', decimals = '', exponent = ''] =
    NUMBER_PATTERNS[decimalMark].exec(unsignedText) ?? [];
  if (integerPart === '' && decimals === '') return null;

  const magnitude = Big(`0${integerPart.replace(/\D/g, '')}.${decimals}0${exponent}`);
  return (negatedText ? magnitude.neg() : magnitude).toFixed();
}
