import { array, object, type ObjectSchema } from 'yup';

import type {
  PaymentReversalRequest,
  SettlementApproval,
  StockTransferRequest,
} from '../api/officePosting';
import { LIMITS } from '../limits';
import { TRANSFER_KINDS } from '../types';
import {
  businessDateSchema,
  createChoiceSchema,
  idSchema,
  optionalNoteSchema,
  quantitySchema,
  reasonSchema,
  REQUIRED_MESSAGE,
  uuidSchema,
} from './fields';
import { createMessage } from './messages';

export const stockTransferSchema: ObjectSchema<StockTransferRequest> = object({
  id: uuidSchema,
  delegateId: idSchema,
  kind: createChoiceSchema(TRANSFER_KINDS),
  lines: array(object({ productId: idSchema, qty: quantitySchema }))
    .required()
    .min(1, REQUIRED_MESSAGE)
    .max(LIMITS.stockLineCount, createMessage('tooMany', LIMITS.stockLineCount)),
});

export const settlementApprovalSchema: ObjectSchema<SettlementApproval> = object({
  id: idSchema,
  note: optionalNoteSchema,
});

export const paymentReversalSchema: ObjectSchema<PaymentReversalRequest> = object({
  paymentId: idSchema,
  reason: reasonSchema,
  businessDate: businessDateSchema,
});
