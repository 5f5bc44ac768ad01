import { customerFieldsSchema, posClassFieldsSchema, productFieldsSchema } from './catalogue';

const CUSTOMER_TEXTS = {
  name: 'Green Basket',
  posClassId: 'grocery',
  address: '41 Garden Lane',
  phone: '',
  lat: '',
  lng: '',
  creditLimit: '',
  code: '',
  taxNumber: '',
};

describe('productFieldsSchema', () => {
  it('casts the text of a form', () => {
    const texts = { name: ' Rice ', sku: '00123', unit: 'bag', unitPrice: '42,5', barcode: ' ' };

    expect(productFieldsSchema.validateSync({ ...texts, active: true })).toEqual({
      name: 'Rice',
      sku: '00123',
      unit: 'bag',
      unitPrice: 4250,
      barcode: null,
      active: true,
    });
  });
});

describe('posClassFieldsSchema', () => {
  it('casts an empty discount to 0', () => {
    expect(posClassFieldsSchema.validateSync({ name: 'Kiosk', discountPct: '' }).discountPct).toBe(
      0,
    );
  });
});

describe('customerFieldsSchema', () => {
  it.each([
    ['', null],
    ['0', 0],
  ])('casts the credit limit "%s" to %s', (creditLimit, expected) => {
    const fields = customerFieldsSchema.validateSync({ ...CUSTOMER_TEXTS, creditLimit });

    expect(fields.creditLimit).toBe(expected);
  });

  it('accepts 0 as a coordinate', () => {
    const fields = customerFieldsSchema.validateSync({ ...CUSTOMER_TEXTS, lat: '0', lng: '-78.5' });

    expect(fields).toMatchObject({ lat: 0, lng: -78.5 });
  });

  it.each([
    ['90.1', '0', 'lat'],
    ['0', '-180.1', 'lng'],
    ['21.54', '', 'lng'],
    ['', '39.17', 'lat'],
  ])('rejects lat="%s" with lng="%s" at %s', async (lat, lng, path) => {
    const validation = customerFieldsSchema.validate({ ...CUSTOMER_TEXTS, lat, lng });

    await expect(validation).rejects.toMatchObject({ path });
  });
});
