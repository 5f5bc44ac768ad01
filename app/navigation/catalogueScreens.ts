import type { ImportKind } from '@/domain/imports/fields';

import type { ScreenMap, TabDefinition } from './types';
import { CatalogueScreen } from '../admin/catalogue/CatalogueScreen';
import { ProductFormScreen } from '../admin/catalogue/ProductFormScreen';
import { ImportScreen } from '../admin/imports/ImportScreen';
import { CustomerDetailScreen } from '../common/customers/CustomerDetailScreen';
import { CustomerFormScreen } from '../common/customers/CustomerFormScreen';
import { CustomerListScreen } from '../common/customers/CustomerListScreen';

/** A form without parameters adds a document. */
export type CatalogueParams = {
  ProductForm: { productId: string } | undefined;
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId: string } | undefined;
  Import: { kind: ImportKind };
};

export const CATALOGUE_SCREENS: ScreenMap<CatalogueParams> = {
  ProductForm: ProductFormScreen,
  CustomerDetail: CustomerDetailScreen,
  CustomerForm: CustomerFormScreen,
  Import: ImportScreen,
};

export const CATALOGUE_TABS: TabDefinition[] = [
  { name: 'Catalogue', icon: 'package', component: CatalogueScreen },
];

export const CUSTOMER_TABS: TabDefinition[] = [
  { name: 'Customers', icon: 'shopping-bag', component: CustomerListScreen },
];
