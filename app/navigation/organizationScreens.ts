import type { PersonRole } from '@/domain/api/organization';
import type { Person } from '@/domain/people';
import type { Device } from '@/domain/types';
import { t } from '@/lib/i18n';

import type { AccountLink, ScreenMap, TabDefinition } from './types';
import { CompanySettingsScreen } from '../admin/company/CompanySettingsScreen';
import { CreditSettingScreen } from '../admin/company/CreditSettingScreen';
import { DeviceFormScreen } from '../admin/devices/DeviceFormScreen';
import { DeviceScreen } from '../admin/devices/DeviceScreen';
import { DevicesScreen } from '../admin/devices/DevicesScreen';
import { PeopleScreen } from '../admin/people/PeopleScreen';
import { PersonFormScreen } from '../admin/people/PersonFormScreen';

/** A form receives the document as it was when the form opened: these are its default values. */
export type OrganizationParams = {
  CompanySettings: undefined;
  CreditSetting: undefined;
  PersonForm: { person?: Person; initialRole?: PersonRole };
  Device: { deviceDocumentId: string };
  DeviceForm: { device?: Device; hardwareId?: string };
};

export const ORGANIZATION_SCREENS: ScreenMap<OrganizationParams> = {
  CompanySettings: CompanySettingsScreen,
  CreditSetting: CreditSettingScreen,
  PersonForm: PersonFormScreen,
  Device: DeviceScreen,
  DeviceForm: DeviceFormScreen,
};

export const ORGANIZATION_TABS: TabDefinition[] = [
  { name: 'People', icon: 'users', component: PeopleScreen },
  { name: 'Devices', icon: 'smartphone', component: DevicesScreen },
];

export const CREDIT_SETTING_LINKS: AccountLink[] = [
  { screenName: 'CreditSetting', icon: 'credit-card', title: t('creditSetting.title') },
];

export const COMPANY_SETTINGS_LINKS: AccountLink[] = [
  { screenName: 'CompanySettings', icon: 'briefcase', title: t('company.settings') },
  ...CREDIT_SETTING_LINKS,
];
