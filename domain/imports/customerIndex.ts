import type { CustomerImportValues } from '../api/imports';
import { getNameAddressKey } from '../customers';
import type { Customer } from '../types';
import { normalizeUniqueValue } from '../uniqueValues';

/** Finds customers by code, otherwise by name and address. */
export class CustomerIndex {
  private readonly customersByCode = new Map<string, Customer>();
  private readonly customersByNameAddress = new Map<string, Set<Customer>>();

  addCustomer(customer: Customer): void {
    if (customer.code) this.customersByCode.set(normalizeUniqueValue(customer.code), customer);
    const key = getNameAddressKey(customer);
    const customers = this.customersByNameAddress.get(key) ?? new Set();
    this.customersByNameAddress.set(key, customers.add(customer));
  }

  removeCustomer(customer: Customer): void {
    if (customer.code) this.customersByCode.delete(normalizeUniqueValue(customer.code));
    this.customersByNameAddress.get(getNameAddressKey(customer))?.delete(customer);
  }

  /**
   * A row with an unknown code matches only customers without a code. A row without a code prefers
   * them. Several customers can match, because a name and address need not be unique.
   */
  findMatches({ code, name = '', address = '' }: CustomerImportValues): Customer[] {
    const codeOwner = code && this.customersByCode.get(normalizeUniqueValue(code));
    if (codeOwner) return [codeOwner];

    const key = getNameAddressKey({ name, address });
    const matches = Array.from(this.customersByNameAddress.get(key) ?? []);
    const matchesWithoutCode = matches.filter((customer) => customer.code === null);
    return code || matchesWithoutCode.length > 0 ? matchesWithoutCode : matches;
  }
}
