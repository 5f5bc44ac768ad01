import {
  addPerson,
  choosePassword,
  registerOwnDevice,
  signInNewAdmin,
  submitCompanySetup,
} from './support/adminSteps';
import {
  issueStandardInvoice,
  openCustomer,
  runStandardTour,
  syncNow,
} from './support/delegateSteps';
import { chooseImportFile } from './support/importSteps';
import { draftRoute } from './support/planningSteps';
import { returnGoods } from './support/returnSteps';
import { expect, test } from './support/test';
import { approveSettlement, openSettlementForm, submitSettlement } from './support/vanSteps';

const HARDWARE_ID = 'first-handheld';
const CUSTOMER_NAMES = ['Palm Grocery', 'Corner Kiosk', 'Station Café'];
const PRODUCTS_CSV = 'SKU;Name;Unit;Price\n00123;Orange juice;carton;25,00';
const CUSTOMERS_CSV = [
  'Name,Address,POS class',
  ...CUSTOMER_NAMES.map((name) => `${name},Harbour Road,Shop`),
].join('\n');

test.slow();

async function importFile(phone, tabName, content) {
  await phone.openTab(tabName);
  await phone.tapButton('Import a file');
  await chooseImportFile(phone, 'list.csv', content);
  await phone.tapButton('Preview');
  await phone.tapButton(/^Import \d+ rows?$/);
  await phone.tapButton('Done');
}

async function signInFirstTime(phone, { email, temporaryPassword }) {
  await phone.submitSignIn(email, temporaryPassword);
  await choosePassword(phone, temporaryPassword);
  await expect(phone.page.getByRole('tablist')).toBeVisible();
  return phone;
}

/** Starts from an account with only a setup grant, and uses nothing but the screens. */
async function setUpCompany(openPhone) {
  const admin = await openPhone(HARDWARE_ID);
  await signInNewAdmin(admin);
  await submitCompanySetup(admin);
  const supervisorLogin = await addPerson(admin, 'Supervisor', 'Supervisor 1');
  const delegateLogin = await addPerson(admin, 'Delegate', 'Delegate 1');
  await importFile(admin, 'Catalogue', PRODUCTS_CSV);
  await importFile(admin, 'Customers', CUSTOMERS_CSV);
  await registerOwnDevice(admin, 'Delegate 1');
  return { admin, supervisorLogin, delegateLogin };
}

test('a new company goes from setup to a settled day and its report', async ({ openPhone }) => {
  const { supervisorLogin, delegateLogin } = await setUpCompany(openPhone);
  const supervisor = await signInFirstTime(await openPhone(), supervisorLogin);
  await draftRoute(supervisor, 'North Market', CUSTOMER_NAMES);
  await supervisor.tapButton('Assign tour');
  await supervisor.tapButton('Delegate');
  await supervisor.chooseOption('Delegate 1');
  await supervisor.tapButton('Assign tour');
  await expect(supervisor.getText('Tour assigned')).toBeVisible();

  const handheld = await signInFirstTime(await openPhone(HARDWARE_ID), delegateLogin);
  await runStandardTour(handheld);
  await handheld.openTab('Invoices');
  await handheld.tapButton(/Palm Grocery/);
  await returnGoods(handheld, 'Orange juice', 1);
  await handheld.tapButton('Done');
  await handheld.openTab('Today');
  await openSettlementForm(handheld);
  await submitSettlement(handheld, '0');
  await handheld.tapButton('Done');
  await syncNow(handheld);

  await supervisor.openTab('Reports');
  await expect(supervisor.getLabelled('Net sales: 86.25').first()).toBeVisible();
  await supervisor.openTab('Tours');
  await supervisor.tapButton(/^Vans/);
  await supervisor.chooseOption('To approve · 1');
  await supervisor.tapButton(/Awaiting approval/);
  await approveSettlement(supervisor, 'Checked');
});

test("check 12: a new company's customer cannot be deleted after its first invoice", async ({
  openPhone,
}) => {
  const { admin, delegateLogin } = await setUpCompany(openPhone);
  const handheld = await signInFirstTime(await openPhone(HARDWARE_ID), delegateLogin);
  await openCustomer(handheld, 'Palm Grocery');
  await issueStandardInvoice(handheld);
  await expect(handheld.getText('Synced')).toBeVisible();
  await admin.openTab('Customers');
  await admin.tapButton(/Palm Grocery/);

  await admin.tapButton('Delete customer');

  await expect(admin.getText('This customer cannot be deleted')).toBeVisible();
  await expect(admin.overlay.getByRole('button', { name: 'Archive' })).toBeVisible();
});
