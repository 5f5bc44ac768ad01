import { readFile } from 'node:fs/promises';

import { createCompanyFixture } from '@/tests/support/company';

import { chooseImportFile } from './support/importSteps';
import { expect, test } from './support/test';

test('an admin changes a price by editing the export and importing it', async ({ openPhone }) => {
  const { admin } = await createCompanyFixture({ product: { unitPrice: 3000 } });
  const phone = await openPhone();
  await phone.signIn(admin.email);
  await phone.openTab('Catalogue');
  await phone.tapButton('Import or export');
  const download = phone.page.waitForEvent('download');
  await phone.tapButton(/Export products/);
  const exportedCsv = await readFile(await (await download).path(), 'utf8');

  await chooseImportFile(phone, 'products.csv', exportedCsv.replace('30.00', '32.50'));
  await phone.tapButton('Preview');
  await phone.tapButton('Import 1 row');
  await phone.tapButton('Done');

  await expect(phone.getButton(/Orange juice.*32\.50/)).toBeVisible();
});
