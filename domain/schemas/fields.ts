import { number, object, string, type NumberSchema, type StringSchema } from 'yup';

import { isBusinessDate } from '../dates';
import { LIMITS } from '../limits';
import { parseAmount, parseDecimal, parseQuantity } from '../numberInput';
import { createMessage } from './messages';

/** Safe as a Firestore document id, as a map key and in a storage key. */
const ID_PATTERN = /^[A-Za-z0-9][\w-]{0,199}$/;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
/** Every character except the ASCII control characters; a line feed is permitted. */
const PRINTABLE_TEXT_PATTERN = /^[\n -~\u0080-\uFFFF]*$/;
const MIN_PASSWORD_LENGTH = 8;

export const REQUIRED_MESSAGE = createMessage('required');

/** A reference to an existing document. */
export const idSchema = string()
  .required(REQUIRED_MESSAGE)
  .matches(ID_PATTERN, { message: createMessage('invalid'), excludeEmptyString: true });

/** The client-generated id of a new document. */
export const uuidSchema = string()
  .required(REQUIRED_MESSAGE)
  .matches(UUID_PATTERN, createMessage('invalid'));

export const emptyRequestSchema = object({});
export const idRequestSchema = object({ id: idSchema });

function createTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .trim()
    .defined(REQUIRED_MESSAGE)
    .max(maxLength, createMessage('tooLong', maxLength))
    .matches(PRINTABLE_TEXT_PATTERN, createMessage('controlCharacters'));
}

export function createRequiredTextSchema(maxLength: number): StringSchema<string> {
  return createTextSchema(maxLength).required(REQUIRED_MESSAGE);
}

/** Empty text becomes `null`. */
function createOptionalTextSchema(maxLength: number): StringSchema<string | null> {
  return createTextSchema(maxLength)
    .transform((text: unknown) => (text === '' ? null : text))
    .nullable();
}

export function createChoiceSchema<Choice extends string>(
  choices: readonly Choice[],
): StringSchema<Choice> {
  return string<Choice>()
    .required(REQUIRED_MESSAGE)
    .oneOf(choices, REQUIRED_MESSAGE) as StringSchema<Choice>;
}

/** Accepts a number from a request, or a form's text through `parseText`. Empty text is `null`. */
export function createNumberSchema(
  parseText: (text: string) => number | null,
  message: string,
): NumberSchema<number> {
  return number()
    .transform((value: unknown, input: unknown) => {
      if (typeof input !== 'string') return value;
      return input.trim() === '' ? null : (parseText(input) ?? NaN);
    })
    .typeError(message)
    .required(REQUIRED_MESSAGE);
}

export const nameSchema = createRequiredTextSchema(LIMITS.nameLength);
export const reasonSchema = createRequiredTextSchema(LIMITS.textLength);
export const optionalNoteSchema = createOptionalTextSchema(LIMITS.textLength);
export const optionalCodeSchema = createOptionalTextSchema(LIMITS.codeLength);
export const emailSchema = nameSchema.lowercase().email(createMessage('email'));

export const newPasswordSchema = string()
  .required(REQUIRED_MESSAGE)
  .min(MIN_PASSWORD_LENGTH, createMessage('tooShort', MIN_PASSWORD_LENGTH))
  .max(LIMITS.nameLength, createMessage('tooLong', LIMITS.nameLength));

export const businessDateSchema = string()
  .required(REQUIRED_MESSAGE)
  .test({ message: createMessage('date'), skipAbsent: true, test: isBusinessDate });

/** A number is in minor units; a form's text is in major units. */
export const amountSchema = createNumberSchema(parseAmount, createMessage('amount'))
  .integer(createMessage('amount'))
  .min(0, createMessage('amountNegative'))
  .max(LIMITS.amount, createMessage('amountTooLarge'));

export const positiveAmountSchema = amountSchema.min(1, createMessage('amountNotPositive'));

export const percentSchema = createDecimalSchema(parsePercent, createMessage('percent'));
export const quantitySchema = createDecimalSchema(parseQuantity, createMessage('quantity'));
/** A counted quantity, which can be 0. */
export const countSchema = createDecimalSchema(
  (text) => (parseDecimal(text, 3) === 0 ? 0 : parseQuantity(text)),
  createMessage('count'),
);

/** Holds a number from a request to the same rules as the text of a form. */
function createDecimalSchema(
  parseText: (text: string) => number | null,
  message: string,
): NumberSchema<number> {
  return createNumberSchema(parseText, message).test({
    message,
    skipAbsent: true,
    test: (value) => parseText(String(value)) !== null,
  });
}

function parsePercent(text: string): number | null {
  const percent = parseDecimal(text, 3);
  return percent !== null && percent >= 0 && percent <= 100 ? percent : null;
}
