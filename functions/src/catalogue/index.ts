export { deleteCustomer } from './deleteCustomer';
export { deletePosClass } from './deletePosClass';
export { saveCustomer } from './saveCustomer';
export { savePosClass } from './savePosClass';
export { saveProduct } from './saveProduct';
export { setCustomerArchived } from './setCustomerArchived';
