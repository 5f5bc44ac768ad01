export { issueTemporaryPassword } from './issueTemporaryPassword';
export { replaceTemporaryPassword } from './replaceTemporaryPassword';
export { saveCompanySettings } from './saveCompanySettings';
export { saveCreditPolicy } from './saveCreditPolicy';
export { saveDevice } from './saveDevice';
export { savePerson } from './savePerson';
export { setupCompany } from './setupCompany';
