export type ValidationKey =
  | 'required'
  | 'invalid'
  | 'tooLong'
  | 'tooShort'
  | 'tooMany'
  | 'controlCharacters'
  | 'email'
  | 'date'
  | 'amount'
  | 'amountNegative'
  | 'amountNotPositive'
  | 'amountTooLarge'
  | 'percent'
  | 'quantity'
  | 'count'
  | 'passwordMismatch';

/**
 * Schema messages are translation keys, because the form and the server share each schema.
 * `limit` is appended after a colon and fills the `{{limit}}` placeholder of the translation.
 */
export function createMessage(key: ValidationKey, limit?: number): string {
  return limit === undefined ? `validation.${key}` : `validation.${key}:${limit}`;
}

export function parseMessage(message: string): { translationKey: string; limit: number } {
  const [translationKey = '', limit] = message.split(':');
  return { translationKey, limit: Number(limit ?? 0) };
}
