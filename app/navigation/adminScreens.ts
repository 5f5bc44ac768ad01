import type { PersonRole } from '@/domain/api/organization';
import type { ImportKind } from '@/domain/imports/fields';
import type { Person } from '@/domain/people';
import type { Device } from '@/domain/types';

import type { ScreenMap } from './types';
import { ProductFormScreen } from '../admin/catalogue/ProductFormScreen';
import { CompanySettingsScreen } from '../admin/CompanySettingsScreen';
import { DeviceFormScreen } from '../admin/devices/DeviceFormScreen';
import { DeviceScreen } from '../admin/devices/DeviceScreen';
import { ImportScreen } from '../admin/imports/ImportScreen';
import { PersonFormScreen } from '../admin/people/PersonFormScreen';
import { AdminReportsScreen } from '../office/reports/ReportsScreen';

/** A form adds a document unless it receives one, or its id, to edit. */
export type AdminParams = {
  PersonForm: { person?: Person; initialRole?: PersonRole };
  Device: { deviceDocumentId: string };
  DeviceForm: { device?: Device; hardwareId?: string };
  ProductForm: { productId: string } | undefined;
  Import: { kind: ImportKind };
  CompanySettings: undefined;
  AdminReports: undefined;
};

export const ADMIN_SCREENS: ScreenMap<AdminParams> = {
  PersonForm: PersonFormScreen,
  Device: DeviceScreen,
  DeviceForm: DeviceFormScreen,
  ProductForm: ProductFormScreen,
  Import: ImportScreen,
  CompanySettings: CompanySettingsScreen,
  AdminReports: AdminReportsScreen,
};
