import { normalizeBarcode } from './barcodes';

describe('normalizeBarcode', () => {
  it.each([
    ['a UPC-A code', '036000291452', '0036000291452'],
    ['an EAN-13 code', '0036000291452', '0036000291452'],
    ['an EAN-8 code', '96385074', '96385074'],
    ['printed digit groups', ' 0 36000 29145 2 ', '0036000291452'],
    ['Arabic digits', '٩٦٣٨٥٠٧٤', '96385074'],
    ['12 characters that include letters', 'AB 123456789', 'AB 123456789'],
  ])('normalizes %s', (_description, text, expected) => {
    expect(normalizeBarcode(text)).toBe(expected);
  });
});
