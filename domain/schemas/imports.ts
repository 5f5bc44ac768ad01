import { array, boolean, number, object, string, type ObjectSchema, type Schema } from 'yup';

import { openingDateSchema } from './catalogue';
import { amountSchema, nameSchema, REQUIRED_MESSAGE } from './fields';
import {
  IMPORT_BATCH_SIZE,
  type CustomerImportValues,
  type ProductImportValues,
} from '../api/imports';
import type { ImportField } from '../imports/fields';
import type { FixedSource } from '../imports/mapping';

// A request is checked for types only. The forms' schemas check each row, so that it fails alone.
const productValuesSchema: ObjectSchema<ProductImportValues> = object({
  sku: string().trim(),
  name: string(),
  unit: string(),
  unitPrice: number(),
  barcode: string().nullable(),
  active: boolean(),
});

const customerValuesSchema: ObjectSchema<CustomerImportValues> = object({
  code: string().trim().nullable(),
  name: string(),
  address: string(),
  posClassName: string(),
  phone: string().nullable(),
  taxNumber: string().nullable(),
  creditLimit: number().nullable(),
  lat: number().nullable(),
  lng: number().nullable(),
  openingBalance: number().nullable(),
  openingDate: string().nullable(),
});

export const productImportSchema = object({
  rows: array(productValuesSchema).required().max(IMPORT_BATCH_SIZE),
  defaults: productValuesSchema.pick(['unit', 'unitPrice', 'active']).default({}),
});

export const customerImportSchema = object({
  rows: array(customerValuesSchema).required().max(IMPORT_BATCH_SIZE),
  defaults: customerValuesSchema
    .pick(['address', 'posClassName', 'creditLimit', 'openingDate'])
    .default({}),
});

export const newPosClassSchema = object({ posClassName: nameSchema });

const FIXED_VALUE_SCHEMAS: Partial<Record<ImportField['type'], Schema<FixedSource['value']>>> = {
  amount: amountSchema,
  boolean: boolean().typeError(REQUIRED_MESSAGE).required(REQUIRED_MESSAGE),
  date: openingDateSchema,
};

/** The form that gives `field` one value for all rows. */
export function createFixedSourceSchema(
  field: ImportField,
): ObjectSchema<Omit<FixedSource, 'type'>> {
  return object({
    value: FIXED_VALUE_SCHEMAS[field.type] ?? nameSchema,
    replacesStoredValue: boolean().required(),
  });
}
