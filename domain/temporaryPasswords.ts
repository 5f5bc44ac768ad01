/** No vowels, so that no word can form, and no characters that are misread, such as `l` and `1`. */
const LETTERS = 'bcdfghjkmnpqrstvwxyz';
const DIGITS = '23456789';

/** The alphabet of each character of a password such as `Kmpx-4827-qhvt`: about 46 bits. */
const ALPHABETS = [
  LETTERS.toUpperCase(),
  ...Array<string>(3).fill(LETTERS),
  '-',
  ...Array<string>(4).fill(DIGITS),
  '-',
  ...Array<string>(4).fill(LETTERS),
];

/** `getRandomIndex` must be cryptographically secure, and return an integer below `length`. */
export function generateTemporaryPassword(getRandomIndex: (length: number) => number): string {
  return ALPHABETS.map((alphabet) => alphabet.charAt(getRandomIndex(alphabet.length))).join('');
}

/** Recognizes a temporary password by its format, because the server stores no copy of it. */
export function isTemporaryPassword(password: string): boolean {
  return (
    password.length === ALPHABETS.length &&
    ALPHABETS.every((alphabet, index) => alphabet.includes(password.charAt(index)))
  );
}
