import { array, number, object, string, type AnyObjectSchema, type InferType } from 'yup';

import { LIMITS } from '../limits';
import {
  PAYMENT_METHODS,
  RETURN_CONDITIONS,
  SKIP_REASONS,
  type Operation,
  type OperationType,
} from '../types';
import {
  amountSchema,
  businessDateSchema,
  countSchema,
  createChoiceSchema,
  createRequiredTextSchema,
  idSchema,
  nameSchema,
  optionalCodeSchema,
  optionalNoteSchema,
  percentSchema,
  positiveAmountSchema,
  quantitySchema,
  reasonSchema,
  uuidSchema,
} from './fields';

/** The last millisecond of the year 9999. */
const MAX_EPOCH_MS = 253_402_300_799_999;
/** Bounds the reads and writes of one void. */
const MAX_REFUNDED_PAYMENT_COUNT = 100;

export const paymentInputSchema = object({
  amount: positiveAmountSchema,
  method: createChoiceSchema(PAYMENT_METHODS),
  reference: optionalCodeSchema,
});
export type PaymentInput = InferType<typeof paymentInputSchema>;

export const skipInputSchema = object({
  reason: createChoiceSchema(SKIP_REASONS),
  note: optionalNoteSchema,
});
export const voidInputSchema = object({ reason: reasonSchema });

export const moneyCountSchema = object({
  countedCash: amountSchema,
  countedCheques: amountSchema,
  note: optionalNoteSchema,
});
export const expenseSchema = object({ description: nameSchema, amount: positiveAmountSchema });

const signedAmountSchema = number().required().integer();

/** Text copied from a server document was validated when that document was saved. */
const copiedNameSchema = string().defined().max(LIMITS.nameLength);

const customerDocumentFields = {
  id: uuidSchema,
  number: createRequiredTextSchema(LIMITS.codeLength),
  customerId: idSchema,
  customerName: copiedNameSchema,
  customerAddress: string().defined().max(LIMITS.textLength),
  customerTaxNumber: string().defined().max(LIMITS.codeLength).nullable(),
  balanceAfter: signedAmountSchema,
  tourId: idSchema.nullable(),
  visitId: idSchema.nullable(),
};

const invoiceLineSchema = object({
  productId: idSchema,
  productName: copiedNameSchema,
  unit: string().defined().max(LIMITS.unitLength),
  qty: quantitySchema,
  unitPrice: amountSchema,
  lineTotal: amountSchema,
});

const epochSchema = number().required().integer().min(0).max(MAX_EPOCH_MS);

const invoiceContentSchema = object({
  ...customerDocumentFields,
  posClassId: idSchema,
  posClassName: copiedNameSchema,
  discountPct: percentSchema,
  taxRate: percentSchema,
  lines: array(requireExactFields(invoiceLineSchema))
    .required()
    .min(1)
    .max(LIMITS.invoiceLineCount),
  subtotal: amountSchema,
  discount: amountSchema,
  tax: amountSchema,
  total: amountSchema,
});

const paymentContentSchema = paymentInputSchema.shape({
  ...customerDocumentFields,
  invoiceId: idSchema.nullable(),
});

const creditNoteLineSchema = invoiceLineSchema.shape({
  lineIndex: number().required().integer().min(0),
  condition: createChoiceSchema(RETURN_CONDITIONS),
});

const creditNoteContentSchema = invoiceContentSchema.shape({
  invoiceId: idSchema,
  invoiceNumber: customerDocumentFields.number,
  reason: reasonSchema,
  lines: array(requireExactFields(creditNoteLineSchema))
    .required()
    .min(1)
    .max(LIMITS.invoiceLineCount),
});

const stockCountSchema = invoiceLineSchema
  .pick(['productId', 'productName', 'unit'])
  .shape({ expectedQty: number().required(), countedQty: countSchema });

const settlementContentSchema = moneyCountSchema.shape({
  id: uuidSchema,
  number: customerDocumentFields.number,
  countedAt: epochSchema,
  expectedAmounts: requireExactFields(
    object({ cash: signedAmountSchema, cheque: signedAmountSchema, transfer: signedAmountSchema }),
  ),
  expenses: array(requireExactFields(expenseSchema)).required().max(LIMITS.expenseCount),
  stockCounts: array(requireExactFields(stockCountSchema))
    .required()
    .max(LIMITS.stockLineCount)
    .test({
      name: 'distinctProducts',
      skipAbsent: true,
      test: (counts) => new Set(counts.map((count) => count?.productId)).size === counts.length,
    }),
});

const OPERATION_SCHEMAS: Record<OperationType, AnyObjectSchema> = {
  issueInvoice: createOperationSchema(
    object({
      invoice: requireExactFields(invoiceContentSchema),
      cashPaymentId: uuidSchema.nullable(),
    }),
  ),
  retryInvoice: createOperationSchema(object({ invoiceId: idSchema })),
  voidInvoice: createOperationSchema(
    voidInputSchema.shape({
      invoiceId: idSchema,
      refundedPaymentIds: array(idSchema).required().max(MAX_REFUNDED_PAYMENT_COUNT),
    }),
  ),
  recordPayment: createOperationSchema(
    object({ payment: requireExactFields(paymentContentSchema) }),
  ),
  issueCreditNote: createOperationSchema(
    object({ creditNote: requireExactFields(creditNoteContentSchema) }),
  ),
  submitSettlement: createOperationSchema(
    object({ settlement: requireExactFields(settlementContentSchema) }),
  ),
  startTour: createOperationSchema(object({ tourId: idSchema })),
  skipVisit: createOperationSchema(skipInputSchema.shape({ tourId: idSchema, visitId: idSchema })),
  endTour: createOperationSchema(object({ tourId: idSchema })),
};

const operationTypeSchema = object({
  type: createChoiceSchema(Object.keys(OPERATION_SCHEMAS) as OperationType[]),
}).required();

/** Validates without casting, so a valid operation is exactly what the handheld recorded. */
export function isValidOperation(value: unknown): value is Operation {
  const options = { strict: true };
  return (
    operationTypeSchema.isValidSync(value, options) &&
    OPERATION_SCHEMAS[value.type].isValidSync(value, options)
  );
}

function createOperationSchema(payloadSchema: AnyObjectSchema): AnyObjectSchema {
  return object({
    id: uuidSchema,
    businessDate: businessDateSchema,
    createdAt: epochSchema,
    payload: requireExactFields(payloadSchema),
  });
}

/** Payload objects are copied into documents, so an unknown field could otherwise set any value. */
function requireExactFields(schema: AnyObjectSchema): AnyObjectSchema {
  return schema.noUnknown().required();
}
