import { escapeCellText, type Cell } from './cells';
import type { ImportKind } from './fields';
import { suggestMapping } from './mapping';
import { catchRowError } from './rowErrors';
import { createRowReader } from './rowValues';

/** Reads one row with the mapping that its headers suggest. */
function readRow(kind: ImportKind, cellsByHeader: Record<string, Cell>) {
  const headers = Object.keys(cellsByHeader);
  const mapping = suggestMapping(kind, headers);
  const readCells = createRowReader({ kind, headers, mapping, currency: 'SAR' });
  return catchRowError(() => readCells(Object.values(cellsByHeader)));
}

describe('the suggested mapping', () => {
  it.each(['unitPrice', ' UNIT  PRICE ', 'unit_price', 'Price (SAR)', 'السعر'])(
    'takes the header %j as the unit price',
    (header) => {
      expect(readRow('products', { [header]: '5' })).toEqual({ unitPrice: 500 });
    },
  );

  it('prefers a specific header to a general one', () => {
    expect(readRow('products', { ID: '7', SKU: 'A-1' })).toEqual({ sku: 'A-1' });
  });

  it('does not take a city alone as the address', () => {
    expect(readRow('customers', { Code: 'C-1', City: 'Cork' })).toEqual({ code: 'C-1' });
  });

  it('joins the parts of an address that are not empty', () => {
    const row = { Address: '1 Bay Road', City: 'Cork', Region: '', Country: 'Ireland' };

    expect(readRow('customers', row)).toEqual({ address: '1 Bay Road, Cork, Ireland' });
  });
});

describe('cell values', () => {
  it.each(['Yes', 'y', 'TRUE', 1, 'x', 'Active', 'Sí', 'نعم'])('reads %j as active', (cell) => {
    expect(readRow('products', { Active: cell })).toEqual({ active: true });
  });

  it.each(['No', 'N', 'false', 0, 'Inactive', 'لا'])('reads %j as inactive', (cell) => {
    expect(readRow('products', { Active: cell })).toEqual({ active: false });
  });

  it.each([
    ['1', false],
    ['0', true],
    ['Discontinued', false],
  ])('reads Discontinued=%j as active=%s', (cell, active) => {
    expect(readRow('products', { Discontinued: cell })).toEqual({ active });
  });

  it.each(['6281000000014.0', '6,281,000,000,014', '6.281.000.000.014,00', 6281000000014])(
    'reads the barcode %j as its digits',
    (cell) => {
      expect(readRow('products', { Barcode: cell })).toEqual({ barcode: '6281000000014' });
    },
  );

  it('keeps the leading zero of a phone number', () => {
    expect(readRow('customers', { Phone: '0501234567' })).toEqual({ phone: '0501234567' });
  });

  it('reads a zero-padded amount as its value', () => {
    expect(readRow('products', { Price: '00123' })).toEqual({ unitPrice: 12_300 });
  });

  it('keeps an apostrophe that belongs to a name', () => {
    expect(readRow('customers', { Name: "'t Hoekje" })).toEqual({ name: "'t Hoekje" });
  });

  it('reads the dash of an accounting format as an opening balance of 0', () => {
    expect(readRow('customers', { Balance: '-' })).toEqual({ openingBalance: 0 });
  });

  it('erases only erasable fields for empty cells', () => {
    expect(readRow('customers', { Code: '', Name: '', Phone: '' })).toStrictEqual({ phone: null });
  });

  it.each([
    [{ Price: '0.125' }, 'tooManyDecimals'],
    [{ Price: 1.234 }, 'tooManyDecimals'],
    [{ Price: 'free' }, 'amount'],
    [{ Active: 'maybe' }, 'boolean'],
    [{ Barcode: '6.281E+12' }, 'scientific'],
  ])('rejects %j as %s', (row, messageName) => {
    expect(readRow('products', row)).toMatchObject({
      problem: { message: `importProblems.cell.${messageName}` },
    });
  });
});

describe('a formula error', () => {
  const message = 'importProblems.cell.formulaError';

  it.each([
    '#N/A',
    '#REF!',
    '#DIV/0!',
    '#VALUE!',
    '#NAME?',
    '#NUM!',
    '#NULL!',
    '#SPILL!',
    'Err:502',
  ])('rejects the barcode %s', (cell) => {
    expect(readRow('products', { Barcode: cell })).toMatchObject({
      problem: { field: 'barcode', message },
    });
  });

  it.each(['Name', 'Credit limit', 'Opening balance date', 'Latitude'])(
    'is rejected under %s',
    (header) => {
      expect(readRow('customers', { [header]: '#N/A' })).toMatchObject({ problem: { message } });
    },
  );

  it('is rejected in one part of a joined address', () => {
    expect(readRow('customers', { Address: '1 Bay Road', City: '#REF!' })).toMatchObject({
      problem: { field: 'address', message },
    });
  });

  it('is ignored in an unmapped column', () => {
    expect(readRow('products', { SKU: 'A-1', Margin: '#DIV/0!' })).toEqual({ sku: 'A-1' });
  });

  it('does not include other text that starts with #', () => {
    expect(readRow('products', { SKU: '#REF-1' })).toEqual({ sku: '#REF-1' });
  });

  it('does not include stored text that an export has escaped', () => {
    expect(readRow('products', { Name: escapeCellText('#N/A') })).toEqual({ name: '#N/A' });
  });
});
