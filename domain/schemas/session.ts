import { number, object, ref, string, type InferType, type ObjectSchema } from 'yup';

import type { DeviceSessionRequest } from '../api/session';
import { LIMITS } from '../limits';
import { isTemporaryPassword } from '../temporaryPasswords';
import {
  createRequiredTextSchema,
  emailSchema,
  idSchema,
  newPasswordSchema,
  REQUIRED_MESSAGE,
} from './fields';
import { createMessage } from './messages';

const currentPasswordSchema = string().required(REQUIRED_MESSAGE);

/** iOS reports the ID in upper case and Android in lower case; it is stored in lower case. */
export const hardwareIdSchema = createRequiredTextSchema(LIMITS.codeLength).lowercase();

export const credentialsSchema = object({ email: emailSchema, password: currentPasswordSchema });
export type Credentials = InferType<typeof credentialsSchema>;

export const passwordResetSchema = object({ email: emailSchema });

export const passwordReplacementSchema = object({
  newPassword: newPasswordSchema.test({
    message: 'choosePassword.validation.unchanged',
    skipAbsent: true,
    test: (password) => !isTemporaryPassword(password),
  }),
});

export const passwordChangeSchema = passwordReplacementSchema.shape({
  currentPassword: currentPasswordSchema,
  repeatedPassword: string()
    .required(REQUIRED_MESSAGE)
    .oneOf([ref('newPassword')], createMessage('passwordMismatch')),
});

export const deviceSessionRequestSchema: ObjectSchema<DeviceSessionRequest> = object({
  hardwareId: hardwareIdSchema,
  installationId: idSchema.nullable(),
  lastSequence: number().required().integer().min(0),
});
