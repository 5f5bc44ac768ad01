import { SILENT_TASK, writeWorkbook, writeWorkbookFromXml } from '@/tests/support/importFiles';

import { readWorkbookSheets } from './readWorkbook';

async function readFirstRow(workbook: Uint8Array) {
  const [sheet] = await readWorkbookSheets(Uint8Array.from(workbook), SILENT_TASK);
  return sheet?.rows[0]?.cells;
}

async function readFormattedNumber(value: number, format: string) {
  const cells = await readFirstRow(
    await writeWorkbook({ List: [[{ type: Number, value, format }]] }),
  );
  return cells?.[0];
}

describe('a formula cell', () => {
  it.each([
    ['an error', '<c r="A1" t="e"><f>1/0</f><v>#DIV/0!</v></c>', '#DIV/0!'],
    ['an error with single-quoted attributes', "<c t='e' r='A1'>\n<v>#REF!</v>\n</c>", '#REF!'],
    ['an error with a namespace prefix', '<x:c r="A1" t="e"><x:v>#REF!</x:v></x:c>', '#REF!'],
    ['an unknown error code', '<c r="A1" t="e"><v>#FUTURE!</v></c>', '#N/A'],
    ['no saved result', '<c r="A1"><f>1+1</f><v/></c>', '#N/A'],
  ])('is read as error text when it has %s', async (_description, cellsXml, expected) => {
    expect(await readFirstRow(await writeWorkbookFromXml(cellsXml))).toEqual([expected]);
  });

  it('does not change the cells beside an error', async () => {
    const workbook = await writeWorkbookFromXml(
      '<c r="A1"/><c r="B1" t="e"><v>#N/A</v></c><c r="C1"><f>1+1</f><v>2</v></c>' +
        '<c r="D1" t="str"><f>""</f><v></v></c><c r="E1" t="inlineStr"><is><t>حليب</t></is></c>',
    );

    expect(await readFirstRow(workbook)).toEqual(['', '#N/A', 2, '', 'حليب']);
  });
});

describe('a formatted number', () => {
  it.each([
    [123, '00000', '00123'],
    [123, '00000;@', '00123'],
    [123456, '00000', '123456'],
    [501234567, '0000000000', '0501234567'],
    [501234567, String.raw`000\-000\-0000`, '050-123-4567'],
    [612345678, '0#" "##" "##" "##" "##', '06 12 34 56 78'],
    [501234567, '"0"#', '0501234567'],
    [501234567, String.raw`\00`, '0501234567'],
    [123, '[<=99999]00000;00000-0000', '00123'],
    [7, '"R&D-"000', 'R&D-007'],
  ])('reads %d with the format %s as %s', async (value, format, expected) => {
    expect(await readFormattedNumber(value, format)).toBe(expected);
  });

  it.each([
    [1250, '0'],
    [1250, '#,##0'],
    [1250, '#,##0.00 "SAR"'],
    [1250, '[$$-409]0'],
    [5, '00.000'],
    [12.345, '00000'],
    [-40, '000;[Red]000'],
    [0, '000;;'],
  ])('keeps the value of %d with the format %s', async (value, format) => {
    expect(await readFormattedNumber(value, format)).toBe(value);
  });
});
