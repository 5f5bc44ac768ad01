/** Only a workbook has number cells. They have no format to decide. */
export type Cell = string | number;

const NULL_MARKER = String.raw`(null|n/a|\\N)$`;
/** What a spreadsheet makes of a long barcode or phone number, as in `6.281E+12`. */
const SCIENTIFIC_NOTATION = String.raw`\d([.,]\d+)?E\+\d\d$`;
/** A long number in a number format, as in `6,281,000,000,014` or `6281000000014.0`. */
const FORMATTED_INTEGER = String.raw`([1-9]\d{0,2}([,.\u00A0\u202F]\d{3}){2,}([.,]00?)?|\d{8,}[.,]00?)$`;
/** The error values of Excel, Google Sheets and LibreOffice. */
const FORMULA_ERROR = String.raw`(#(N/A|NAME\?|GETTING_DATA|(NULL|DIV/0|VALUE|REF|NUM|SPILL|CALC|FIELD|BLOCKED|CONNECT|BUSY|UNKNOWN|EXTERNAL|PYTHON|TIMEOUT|ERROR)!)|Err:5\d\d)$`;
const FORMULA_START = String.raw`\s*[=+\-@]`;
const LEADING_ZERO_NUMBER = String.raw`0\d+$`;

const NULL_PATTERN = new RegExp(`^${NULL_MARKER}`, 'i');
const SCIENTIFIC_PATTERN = new RegExp(`^${SCIENTIFIC_NOTATION}`, 'i');
const FORMATTED_INTEGER_PATTERN = new RegExp(`^${FORMATTED_INTEGER}`);
const FORMULA_ERROR_PATTERN = new RegExp(`^${FORMULA_ERROR}`, 'i');
/** The first apostrophe marks the rest as literal text. In `'t Hoekje` it is part of the name. */
const ESCAPED_PATTERN = new RegExp(
  `^'+(${[NULL_MARKER, SCIENTIFIC_NOTATION, FORMATTED_INTEGER, FORMULA_ERROR, FORMULA_START, LEADING_ZERO_NUMBER].join('|')})`,
  'i',
);
/** Some programs write `="00123"` to keep leading zeros. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

/** Trims the text of a file's cell. A database's marker for "no value" becomes empty. */
export function cleanCellText(text: string): string {
  const trimmedText = text.trim();
  return NULL_PATTERN.test(trimmedText) ? '' : trimmedText.replace(TEXT_FORMULA_PATTERN, '$1');
}

export function isScientificNotation(cell: Cell): boolean {
  return SCIENTIFIC_PATTERN.test(String(cell));
}

export function isFormulaError(cell: Cell): boolean {
  return FORMULA_ERROR_PATTERN.test(String(cell));
}

/** Returns the digits of a barcode that a program has formatted as a number, otherwise its text. */
export function parseBarcodeCell(cell: Cell): string {
  const text = String(cell);
  return FORMATTED_INTEGER_PATTERN.test(text)
    ? text.replace(/[.,]00?$|\D/g, '')
    : unescapeCell(cell);
}

/** Reverses both `escapeCellText` and the CSV writer's escape of formulas. */
export function unescapeCell(cell: Cell): string {
  const text = String(cell);
  return ESCAPED_PATTERN.test(text) ? text.slice(1) : text;
}

/** Protects stored text that an import would otherwise not read literally. */
export function escapeCellText(text: string): string {
  const patterns = [
    NULL_PATTERN,
    SCIENTIFIC_PATTERN,
    FORMATTED_INTEGER_PATTERN,
    FORMULA_ERROR_PATTERN,
    ESCAPED_PATTERN,
  ];
  return patterns.some((pattern) => pattern.test(text)) ? `'${text}` : text;
}

/** Returns the cell of one column, or the cells of several columns joined with commas. */
export function selectCell(cells: Cell[], columnIndexes: number[]): Cell {
  const filledCells = columnIndexes.map((index) => cells[index] ?? '').filter(isFilledCell);
  return filledCells.length > 1 ? filledCells.map(unescapeCell).join(', ') : (filledCells[0] ?? '');
}

export function isFilledCell(cell: Cell): boolean {
  return cell !== '';
}
