/** The accounts that the seed creates on the local emulators. */
export const DEV_PASSWORD = 'vanledger';

export const DEV_LOGINS = {
  admin: 'admin@example.com',
  supervisor: 'supervisor@example.com',
  delegate: 'delegate@example.com',
  /** Has a setup grant and no company, so it starts at Company setup. */
  newAdmin: 'new-admin@example.com',
} as const;

/** The device that the seed registers to `DEV_LOGINS.delegate`. */
export const DEV_HARDWARE_ID = '9774d56d682e549c';
