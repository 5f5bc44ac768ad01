import { randomInt } from 'node:crypto';

import { generateTemporaryPassword, isTemporaryPassword } from './temporaryPasswords';

it('recognizes a generated password', () => {
  expect(isTemporaryPassword(generateTemporaryPassword(randomInt))).toBe(true);
});

it.each(['Blue-2468-vans', 'Kmpx-4827-qhvt!', ''])('does not recognize %j', (password) => {
  expect(isTemporaryPassword(password)).toBe(false);
});
