import { escape, unescape } from 'es-toolkit';
import { format as formatNumber } from 'numfmt';

import { isFormulaError } from '@/domain/imports/cells';

const CELL_PATTERN = createElementPattern('c');
const VALUE_PATTERN = /<(?:\w+:)?v(?:\s[^>]*)?>([^<]+)</;
const FORMULA_PATTERN = /<(?:\w+:)?f[\s/>]/;
const ATTRIBUTE_PATTERN = /\s([\w:]+)\s*=\s*(["'])(.*?)\2/g;
/** Zeros written as text, as in `"0"#` and `\0#`. */
const LITERAL_ZERO_PATTERN = /^("0+"|\\0)$/;
/** `General`, quoted text, an escaped or spacing character, and a modifier in brackets. */
const FORMAT_LITERAL_PATTERN = /General|"[^"]*"|[\\_*].|\[[^\]]*\]/gi;
/** Decimals, thousands, a percentage, a fraction, an exponent, a date or a time. */
const QUANTITY_FORMAT_PATTERN = /[.,%?edmyhs]/i;
/** A required digit before another digit of the same section, as in `00000` and `0# ## ##`. */
const ZERO_PADDING_PATTERN = /0[^;]*[0#]/;
/** For an unknown error code, and for a formula that was saved without a result. */
const FALLBACK_ERROR_TEXT = '#N/A';

type Attributes = Record<string, string | undefined>;

/** Returns the number formats that pad with zeros, by the style index in a cell's `s` attribute. */
export function parsePaddingFormats(stylesXml: string): Map<number, string> {
  const formatCodesById = new Map(
    listChildAttributes(stylesXml, 'numFmts', 'numFmt').map(({ numFmtId, formatCode }) => [
      numFmtId,
      formatCode,
    ]),
  );
  const paddingFormats = new Map<number, string>();
  listChildAttributes(stylesXml, 'cellXfs', 'xf').forEach(({ numFmtId }, styleIndex) => {
    const formatCode = unescape(formatCodesById.get(numFmtId) ?? '');
    if (isPaddingFormat(formatCode)) paddingFormats.set(styleIndex, formatCode);
  });
  return paddingFormats;
}

/**
 * Converts formula errors and zero-padded integers to text cells. read-excel-file returns `null` for
 * an error and exposes no number formats.
 */
export function convertCellsToText(sheetXml: string, paddingFormats: Map<number, string>): string {
  return sheetXml.replace(CELL_PATTERN, (cellXml, tagName: string, attributesXml: string) => {
    const attributes = parseAttributes(attributesXml);
    const text = getReplacementText(cellXml, attributes, paddingFormats);
    if (text === null) return cellXml;
    const reference = attributes.r ? ` r="${attributes.r}"` : '';
    return `<${tagName}${reference} t="str"><v>${escape(text)}</v></${tagName}>`;
  });
}

function getReplacementText(
  cellXml: string,
  { t: cellType = 'n', s: styleIndex = '0' }: Attributes,
  paddingFormats: Map<number, string>,
): string | null {
  if (cellType !== 'e' && cellType !== 'n') return null;
  const value = VALUE_PATTERN.exec(cellXml)?.[1]?.trim() ?? '';
  if (cellType === 'e') return isFormulaError(value) ? value : FALLBACK_ERROR_TEXT;
  if (value === '') return FORMULA_PATTERN.test(cellXml) ? FALLBACK_ERROR_TEXT : null;

  const formatCode = paddingFormats.get(Number(styleIndex));
  const number = Number(value);
  // The format would round a fraction, and can hide a minus sign.
  if (!formatCode || !Number.isInteger(number) || number < 0) return null;
  return formatNumber(formatCode, number).trim() || null;
}

function isPaddingFormat(formatCode: string): boolean {
  const placeholders = formatCode.replace(FORMAT_LITERAL_PATTERN, (literal) =>
    LITERAL_ZERO_PATTERN.test(literal) ? '0' : '',
  );
  return ZERO_PADDING_PATTERN.test(placeholders) && !QUANTITY_FORMAT_PATTERN.test(placeholders);
}

function listChildAttributes(xml: string, parentName: string, childName: string): Attributes[] {
  const parentXml = createElementPattern(parentName).exec(xml)?.[0] ?? '';
  return Array.from(parentXml.matchAll(createElementPattern(childName)), ([, , attributesXml]) =>
    parseAttributes(attributesXml ?? ''),
  );
}

function parseAttributes(attributesXml: string): Attributes {
  const attributes: Attributes = {};
  for (const [, name = '', , value] of attributesXml.matchAll(ATTRIBUTE_PATTERN)) {
    attributes[name] = value;
  }
  return attributes;
}

/** Matches whole elements. Captures the tag name with any namespace prefix, and the attributes. */
function createElementPattern(localName: string): RegExp {
  const attributes = String.raw`(?:\s+[\w:]+\s*=\s*(?:"[^"]*"|'[^']*'))*`;
  return new RegExp(
    String.raw`<((?:\w+:)?${localName})(${attributes})\s*(?:/>|>[\s\S]*?</(?:\w+:)?${localName}\s*>)`,
    'g',
  );
}
