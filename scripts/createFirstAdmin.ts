/**
 * Creates an Auth account with a setup grant, which lets it set up one company in the app.
 * It uses application default credentials. See "First admin" in docs/guide-admin.md.
 */
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { object } from 'yup';

import { emailSchema, nameSchema } from '@/domain/schemas/fields';
import { generateTemporaryPassword } from '@/domain/temporaryPasswords';
import { auth, firestore } from '@/functions/src/common/admin';
import { saveDocument } from '@/functions/src/common/documents';

const USAGE =
  'Usage: GOOGLE_CLOUD_PROJECT=<project id> npx tsx scripts/createFirstAdmin.ts --email <address> --name <name>';

const optionsSchema = object({ email: emailSchema, name: nameSchema });

async function main(): Promise<void> {
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  const { values } = parseArgs({
    options: { email: { type: 'string' }, name: { type: 'string' } },
  });
  if (!projectId || !optionsSchema.isValidSync(values)) throw new Error(USAGE);

  const { email, name } = optionsSchema.cast(values);
  const password = generateTemporaryPassword(randomInt);
  await createGrantedAccount(email, name, password);
  console.log(`Project: ${projectId}\nE-mail: ${email}\nPassword: ${password}`);
  console.log('Sign in to set up the company, then change this password from Account.');
}

/** Fails for an existing account, because anyone can register any address through Auth's sign-up. */
async function createGrantedAccount(
  email: string,
  adminName: string,
  password: string,
): Promise<void> {
  const { uid } = await auth.createUser({ email, password });
  try {
    const batch = firestore.batch();
    saveDocument(batch, 'setupGrants', { id: uid, email, adminName, createdAt: Date.now() });
    await batch.commit();
  } catch (error) {
    await auth.deleteUser(uid);
    throw error;
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
