import type { CustomerFields, OpeningBalanceFields } from '@/domain/api/catalogue';
import { formatCoordinate } from '@/domain/coordinateInput';
import { toDecimalString } from '@/domain/money';
import type { BusinessDate, Customer, PosClass } from '@/domain/types';
import type { SchemaForm } from '@/hooks/useSchemaForm';

type CustomerFormValues = Record<keyof (CustomerFields & OpeningBalanceFields), string>;
export type CustomerForm = SchemaForm<CustomerFormValues>;

/** `posClass` is `undefined` for a new customer, and for one whose class has been deleted. */
export function createFormValues(
  customer: Customer | undefined,
  posClass: PosClass | undefined,
  today: BusinessDate,
): CustomerFormValues {
  const creditLimit = customer?.creditLimit ?? null;
  return {
    name: customer?.name ?? '',
    posClassId: posClass?.id ?? '',
    address: customer?.address ?? '',
    phone: customer?.phone ?? '',
    lat: formatCoordinate(customer?.lat ?? null),
    lng: formatCoordinate(customer?.lng ?? null),
    creditLimit: creditLimit === null ? '' : toDecimalString(creditLimit),
    code: customer?.code ?? '',
    taxNumber: customer?.taxNumber ?? '',
    openingBalance: '',
    openingDate: today,
  };
}
