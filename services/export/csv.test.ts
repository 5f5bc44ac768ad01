import Papa from 'papaparse';

import { createAmountColumn, createColumn, createCsvFile, createTable } from './csv';

function exportNames(names: string[]) {
  const table = createTable(names, [createColumn('Name', (name) => name)]);
  return Papa.parse<string[]>(createCsvFile('Products', table).content, {
    delimiter: ',',
  }).data.slice(1);
}

describe('createCsvFile', () => {
  it('case 14: writes quoted, Arabic and formula-like names as text in one column', () => {
    const rows = exportNames(['Juice, 12" pack', 'حليب', '=1+1']);

    expect(rows).toEqual([['Juice, 12" pack'], ['حليب'], ["'=1+1"]]);
  });

  it.each(['+1+1', '-1+1', '-1.00+1', '@SUM(A1)', ' =1+1', '\t=1+1', '=1+1\nsecond line'])(
    'prefixes %j with an apostrophe',
    (name) => {
      expect(exportNames([name])).toEqual([[`'${name}`]]);
    },
  );

  it('starts with a byte order mark', () => {
    expect(createCsvFile('Products', [['Name']]).content).toBe('\uFEFF"Name"');
  });

  it('writes amounts as plain numbers, also when they are negative', () => {
    const table = createTable(
      [123_450, -1_000, 0],
      [createAmountColumn('Amount', (amount) => amount)],
    );

    const lines = createCsvFile('Payments', table).content.split('\r\n');

    expect(lines.slice(1)).toEqual(['1234.50', '-10.00', '0.00']);
  });

  it('keeps only letters and digits of the name in the file name', () => {
    expect(createCsvFile('Report ../North #1: مندوب?', []).fileName).toBe('report-north-1-مندوب');
  });

  it('truncates a long file name', () => {
    expect(createCsvFile('م'.repeat(200), []).fileName).toHaveLength(60);
  });
});
