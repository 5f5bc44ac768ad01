import { boolean, object, type NumberSchema, type ObjectSchema } from 'yup';

import type {
  CustomerFields,
  OpeningBalanceFields,
  PosClassFields,
  ProductFields,
} from '../api/catalogue';
import { normalizeBarcode } from '../barcodes';
import { parseCoordinate } from '../coordinateInput';
import { DAY_MS, toBusinessDate } from '../dates';
import { LIMITS } from '../limits';
import {
  amountSchema,
  businessDateSchema,
  createNumberSchema,
  createRequiredTextSchema,
  idRequestSchema,
  idSchema,
  nameSchema,
  optionalCodeSchema,
  percentSchema,
  REQUIRED_MESSAGE,
} from './fields';
import { createMessage } from './messages';

const COORDINATE_RULES = {
  lat: { maxDegrees: 90, otherField: 'lng', message: 'customerForm.validation.latitude' },
  lng: { maxDegrees: 180, otherField: 'lat', message: 'customerForm.validation.longitude' },
} as const;

export const productFieldsSchema: ObjectSchema<ProductFields> = object({
  name: nameSchema,
  sku: createRequiredTextSchema(LIMITS.codeLength),
  unit: createRequiredTextSchema(LIMITS.unitLength),
  unitPrice: amountSchema,
  barcode: optionalCodeSchema.transform((barcode: unknown) =>
    typeof barcode === 'string' ? normalizeBarcode(barcode) : barcode,
  ),
  active: boolean().required(REQUIRED_MESSAGE),
});

export const posClassFieldsSchema: ObjectSchema<PosClassFields> = object({
  name: nameSchema,
  discountPct: percentSchema.transform((percent: number | null) => percent ?? 0),
});

export const customerFieldsSchema: ObjectSchema<CustomerFields> = object({
  name: nameSchema,
  posClassId: idSchema,
  address: createRequiredTextSchema(LIMITS.textLength),
  phone: optionalCodeSchema,
  lat: createCoordinateSchema('lat'),
  lng: createCoordinateSchema('lng'),
  creditLimit: amountSchema.nullable(),
  code: optionalCodeSchema,
  taxNumber: optionalCodeSchema,
});

export const openingDateSchema = businessDateSchema.test({
  message: 'customerForm.validation.futureDate',
  skipAbsent: true,
  // The user's time zone can be one calendar day ahead of the server's.
  test: (date) => date <= toBusinessDate(Date.now() + DAY_MS),
});

export const openingBalanceFieldsSchema: ObjectSchema<OpeningBalanceFields> = object({
  openingBalance: amountSchema.min(-LIMITS.amount, createMessage('amountTooLarge')).notRequired(),
  openingDate: openingDateSchema.notRequired(),
});

export const customerFormSchema = customerFieldsSchema.concat(openingBalanceFieldsSchema);

export const productInputSchema = productFieldsSchema.concat(idRequestSchema);
export const posClassInputSchema = posClassFieldsSchema.concat(idRequestSchema);
export const customerInputSchema = customerFormSchema.concat(idRequestSchema);

export const archiveRequestSchema = object({
  id: idSchema,
  archived: boolean().required(REQUIRED_MESSAGE),
});

/** A coordinate is optional, unless the other one of its pair is given. */
function createCoordinateSchema(field: 'lat' | 'lng'): NumberSchema<number | null> {
  const { maxDegrees, otherField, message } = COORDINATE_RULES[field];
  return createNumberSchema(parseCoordinate, message)
    .min(-maxDegrees, message)
    .max(maxDegrees, message)
    .nullable()
    .test({
      name: 'coordinatePair',
      message: 'customerForm.validation.coordinatePair',
      test: (degrees, { parent }) => degrees !== null || parent[otherField] === null,
    });
}
