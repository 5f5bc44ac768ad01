import { boolean, object, string, type ObjectSchema } from 'yup';

import {
  PERSON_ROLES,
  type CompanySettingsRequest,
  type CompanySetupRequest,
  type DeviceRequest,
  type PersonRequest,
} from '../api/organization';
import { LIMITS } from '../limits';
import { CREDIT_POLICIES } from '../types';
import {
  createChoiceSchema,
  createRequiredTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
  optionalCodeSchema,
  optionalNoteSchema,
  percentSchema,
  REQUIRED_MESSAGE,
} from './fields';
import { hardwareIdSchema } from './session';

/** A select field holds empty text when nobody is chosen; it becomes `null`. */
const optionalUserIdSchema = idSchema
  .transform((id: unknown) => (id === '' ? null : id))
  .nullable();

const currencySchema = string()
  .trim()
  .uppercase()
  .required(REQUIRED_MESSAGE)
  .matches(/^[A-Z]{3}$/, { message: 'company.validation.currency', excludeEmptyString: true });

/** The label is the first part of each document number, whose parts are separated by hyphens. */
const deviceLabelSchema = createRequiredTextSchema(LIMITS.deviceLabelLength)
  .uppercase()
  .matches(/^[A-Z0-9]*$/, 'devices.validation.label');

export const companySetupSchema: ObjectSchema<CompanySetupRequest> = object({
  name: nameSchema,
  currency: currencySchema,
  taxRate: percentSchema,
});

export const companySettingsSchema: ObjectSchema<CompanySettingsRequest> = companySetupSchema.shape(
  {
    address: optionalNoteSchema,
    phone: optionalCodeSchema,
    taxNumber: optionalCodeSchema,
    invoiceFooter: optionalNoteSchema,
    tracksVanStock: boolean().required(),
  },
);

export const creditPolicySchema = object({ creditPolicy: createChoiceSchema(CREDIT_POLICIES) });

export const personSchema: ObjectSchema<PersonRequest> = object({
  id: idSchema,
  isNew: boolean().required(),
  name: nameSchema,
  email: emailSchema,
  role: createChoiceSchema(PERSON_ROLES),
  supervisorId: optionalUserIdSchema,
  active: boolean().required(),
  replacementSupervisorId: optionalUserIdSchema,
});

export const deviceSchema: ObjectSchema<DeviceRequest> = object({
  id: idSchema,
  label: deviceLabelSchema,
  deviceId: hardwareIdSchema,
  delegateId: optionalUserIdSchema,
  status: createChoiceSchema(['active', 'blocked']),
});
