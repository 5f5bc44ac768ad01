export { importCustomers } from './importCustomers';
export { importProducts } from './importProducts';
