import type { ImportFieldName } from '../api/imports';
import { normalizeSearchText } from '../search';

/** A remark in brackets, such as `(SAR)`, and spaces and punctuation. */
const IGNORED_HEADER_PATTERN = /\(.*?\)|\[.*?\]|[\s_\-.:#*/?"']/g;

/** The headers that suggest each field. Of several in one file, the earliest in the list wins. */
export const FIELD_HEADERS: Record<ImportFieldName, string[]> = {
  sku: splitHeaders(`sku, product code, item code, stock code, article code, product id, item id,
    product number, product no, item number, item no, article number, article no, code, reference,
    ref, id, رمز الصنف, كود الصنف, رقم الصنف, رمز المنتج, الرمز, الكود`),
  code: splitHeaders(`customer code, client code, account code, customer id, client id,
    customer number, customer no, account number, account no, code, id, رمز العميل, كود العميل,
    رقم العميل, الرمز, الكود`),
  name: splitHeaders(`product name, item name, customer name, company name, client name, shop name,
    store name, outlet name, business name, account name, name, product, item, customer, company,
    client, shop, outlet, item description, description, اسم الصنف, اسم المنتج, اسم العميل, الاسم,
    الصنف, العميل`),
  unit: splitHeaders(`unit, uom, unit of measure, sales unit, quantity per unit, pack, pack size,
    packaging, الوحدة`),
  unitPrice: splitHeaders(`unit price, selling price, sales price, sale price, price, list price,
    rate, سعر الوحدة, سعر البيع, السعر`),
  barcode: splitHeaders('barcode, ean, ean13, upc, gtin, الباركود, باركود'),
  active: splitHeaders('active, is active, enabled, status, نشط, الحالة'),
  address: splitHeaders(`address, street address, delivery address, billing address, address 1,
    address line 1, street, العنوان`),
  posClassName: splitHeaders(`pos class, pos type, customer class, customer type, customer group,
    outlet type, class, channel, category, type, group, الفئة, التصنيف, نوع العميل`),
  phone: splitHeaders(`phone, phone number, phone no, telephone, tel, mobile, mobile number,
    الهاتف, رقم الهاتف, الجوال, رقم الجوال`),
  taxNumber: splitHeaders(`tax number, tax no, tax id, vat number, vat no, vat id, trn, tin,
    الرقم الضريبي`),
  creditLimit: splitHeaders('credit limit, limit, حد الائتمان, الحد الائتماني'),
  openingBalance: splitHeaders('opening balance, balance, balance due, الرصيد الافتتاحي, الرصيد'),
  openingDate: splitHeaders(`opening balance date, opening date, balance date, as of, as of date,
    تاريخ الرصيد`),
  lat: splitHeaders('latitude, lat, خط العرض'),
  lng: splitHeaders('longitude, lng, lon, long, خط الطول'),
};

/** Columns in which "yes" means that the product is not active. */
export const INACTIVE_HEADERS = splitHeaders('discontinued, inactive, disabled, archived, موقوف');

/** Columns that continue an address. */
export const ADDRESS_PART_HEADERS = splitHeaders(`address 2, address line 2, district, city, town,
  region, state, province, postal code, postcode, zip, zip code, country, الحي, المدينة`);

export function normalizeHeader(header: string): string {
  return normalizeSearchText(header).replace(IGNORED_HEADER_PATTERN, '');
}

export function isInactiveHeader(header: string): boolean {
  return INACTIVE_HEADERS.includes(normalizeHeader(header));
}

function splitHeaders(commaSeparatedHeaders: string): string[] {
  return commaSeparatedHeaders.split(',').map(normalizeHeader);
}
