import fc from 'fast-check';
import { zipSync } from 'fflate';

import { escapeCellText, unescapeCell } from '@/domain/imports/cells';
import { hasExtraCells } from '@/domain/imports/table';
import { LIMITS } from '@/domain/limits';
import {
  createPickedFile,
  createProductCsv,
  SILENT_TASK,
  writeWorkbook,
} from '@/tests/support/importFiles';

import { readImportFile } from './readImportFile';
import { createCsvFile } from '../export/csv';

// Metro bundles this build of fflate. Like Hermes, Node has no global `Worker` for it to use.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));

const CLEAN_CSV = 'SKU,Name,Price\n00123,Café,"1,50"\nB-2,حليب,2\n';
const CLEAN_CELLS = [
  ['00123', 'Café', '1,50'],
  ['B-2', 'حليب', '2'],
];

async function readTable(content: string | Uint8Array, fileName?: string) {
  const [table] = await readImportFile(
    'products',
    createPickedFile(content, fileName),
    SILENT_TASK,
  );
  return table;
}

async function readCells(content: string | Uint8Array, fileName?: string) {
  return (await readTable(content, fileName)).rows.map((row) => row.cells);
}

describe('a text file', () => {
  it.each([
    ['without', ''],
    ['with', '\uFEFF'],
  ])('case 15: keeps SKU 00123 %s a byte order mark', async (_description, prefix) => {
    const { headers, rows } = await readTable(prefix + CLEAN_CSV);

    expect([headers[0], rows[0].cells[0]]).toEqual(['SKU', '00123']);
  });

  it.each([
    ['semicolons', 'SKU;Name;Price\n00123;Café;1,50\nB-2;حليب;2'],
    ['tabs', 'SKU\tName\tPrice\n00123\tCafé\t1,50\nB-2\tحليب\t2'],
    ['CRLF line endings', CLEAN_CSV.replace(/\n/g, '\r\n')],
    ['CR line endings', CLEAN_CSV.replace(/\n/g, '\r')],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
    ['a title with commas', 'Prices, north, 2027\n\nSKU;Name;Price\n00123;Café;1,50\nB-2;حليب;2'],
    ['empty rows', CLEAN_CSV.replace(/\n/g, '\n\n,,\n')],
    ['spaces around cells', ' sku ; NAME ;price\n 00123 ; Café ;1,50\nB-2;حليب; 2'],
    ['a separator line', `sep=,\n${CLEAN_CSV}`],
    ['a repeated header', CLEAN_CSV.replace('B-2', 'SKU,Name,Price\nB-2')],
    ['a text formula', CLEAN_CSV.replace('00123', '="00123"')],
  ])('gives the clean result with %s', async (_description, csv) => {
    expect(await readCells(csv)).toEqual(CLEAN_CELLS);
  });

  it('reads NULL as an empty cell', async () => {
    expect(await readCells('SKU,Barcode\nA,NULL')).toEqual([['A', '']]);
  });

  it('finds the header and the delimiter when no column name is known', async () => {
    const { headers } = await readTable('Preisliste;;\nNr;Bezeichnung;Preis\n1;Tee;1,50');

    expect(headers).toEqual(['Nr', 'Bezeichnung', 'Preis']);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { rows } = await readTable('Price list\n\nSKU,Name\nA,"Two\nlines"\n\nB,Tea');

    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  it('neither loses nor renumbers rows between chunks', async () => {
    const { rows } = await readTable(createProductCsv(LIMITS.importRowCount));

    expect(rows).toHaveLength(50_000);
    expect(rows.at(-1)).toEqual({
      rowNumber: 50_001,
      cells: ['P49999', 'Product 49999', 'box', '5'],
    });
  });

  it('accepts a trailing delimiter on every row', async () => {
    const table = await readTable('SKU,Name\nA,Tea,\nB,Milk,');

    expect(table.rows.map((row) => hasExtraCells(row, table))).toEqual([false, false]);
  });

  it('finds a stray comma in a row whose last cell is empty', async () => {
    const table = await readTable('SKU,Name,Barcode\nA,Tea,\nB,Milk, whole,\nC,Rice,');

    expect(table.rows.map((row) => hasExtraCells(row, table))).toEqual([false, true, false]);
  });

  it('reads back any text that was exported', async () => {
    const unit = fc.constantFrom(...`'"=+-@,; \n01a`, 'NULL', 'n/a', '1E+12', '1.00', '1,000,000');
    const storedText = fc
      .string({ unit, maxLength: 4 })
      .map((text) => text.trim())
      .filter(Boolean);

    await fc.assert(
      fc.asyncProperty(fc.array(storedText, { minLength: 20 }), async (names) => {
        const rows = names.map((name) => ['A', escapeCellText(name)]);
        const { content } = createCsvFile('Products', [['SKU', 'Name'], ...rows]);

        expect((await readCells(content)).map(([, name]) => unescapeCell(name))).toEqual(names);
      }),
    );
  });

  it('keeps a formula error distinct from an empty cell', async () => {
    expect(await readCells('SKU,Name,Barcode\nA,N/A, #N/A ')).toEqual([['A', '', '#N/A']]);
  });
});

describe('a workbook', () => {
  it('keeps text, numbers, booleans and dates apart', async () => {
    const row = ['00123', 0.1 + 0.2, true, new Date('2026-03-04T00:00:00Z')];
    const workbook = await writeWorkbook({ List: [['SKU', 'Price', 'Active', 'Since'], row] });

    expect(await readCells(workbook, 'LIST.XLSX')).toEqual([['00123', 0.3, 'true', '2026-03-04']]);
  });

  it('counts a title and empty rows in row numbers', async () => {
    const workbook = await writeWorkbook({
      List: [[], ['Prices'], ['SKU', 'Name'], [], ['A', 'Tea']],
    });

    expect((await readTable(workbook, 'list.xlsx')).rows).toMatchObject([{ rowNumber: 5 }]);
  });

  it('starts with the sheet whose headers fit', async () => {
    const workbook = await writeWorkbook({
      Notes: [['Read me'], ['Prices exclude tax']],
      List: [
        ['SKU', 'Name'],
        ['A', 'Tea'],
      ],
    });

    expect((await readTable(workbook, 'list.xlsx')).sheetName).toBe('List');
  });

  it('reads a sheet above 512 kB without a Worker', async () => {
    const data = createProductCsv(6_000)
      .split('\n')
      .map((line) => line.split(','));

    expect(await readCells(await writeWorkbook({ List: data }), 'list.xlsx')).toHaveLength(6_000);
  });

  it('is refused when its content is far larger than the file', async () => {
    const archive = zipSync({ 'xl/workbook.xml': new Uint8Array(50_000_001) }, { level: 1 });

    await expect(readTable(archive, 'list.xlsx')).rejects.toMatchObject({
      code: 'importWorkbookTooLarge',
    });
  });
});

describe('a refused file', () => {
  it.each([
    ['Windows-1252 text', Buffer.from('SKU,Name\nA,Café\n', 'latin1'), 'a.csv', 'importNotUtf8'],
    ['UTF-16 text', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le'), 'a.txt', 'importNotUtf8'],
    ['an empty file', '', 'a.csv', 'importNoRows'],
    ['only a header', 'SKU,Name\n', 'a.csv', 'importNoRows'],
    ['a damaged workbook', 'PK damaged', 'a.xlsx', 'importInvalidWorkbook'],
    ['one row too many', createProductCsv(LIMITS.importRowCount + 1), 'a.csv', 'importTooManyRows'],
  ])('names the cause for %s', async (_description, content, fileName, code) => {
    await expect(readTable(content, fileName)).rejects.toMatchObject({ code });
  });

  it('names the row of an unclosed quote', async () => {
    await expect(readTable('SKU,Name\nA,Tea\nB,"Milk\nC,Rice')).rejects.toMatchObject({
      code: 'importInvalidQuotes',
      rowNumber: 3,
    });
  });

  it('is not read when it exceeds the size limit', async () => {
    const file = { name: 'a.csv', byteCount: LIMITS.importByteCount + 1, readBytes: jest.fn() };

    await expect(readImportFile('products', file, SILENT_TASK)).rejects.toMatchObject({
      code: 'importFileTooLarge',
    });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
