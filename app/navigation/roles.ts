import type { Role } from '@/domain/types';

import { DELEGATE_ACCOUNT_SCREENS, OFFICE_ACCOUNT_SCREENS } from './accountScreens';
import { CATALOGUE_SCREENS, CATALOGUE_TABS, CUSTOMER_TABS } from './catalogueScreens';
import { DELEGATE_SCREENS, DELEGATE_TABS } from './delegateScreens';
import {
  COMPANY_SETTINGS_LINKS,
  CREDIT_SETTING_LINKS,
  ORGANIZATION_SCREENS,
  ORGANIZATION_TABS,
} from './organizationScreens';
import { PLANNING_SCREENS, PLANNING_TABS } from './planningScreens';
import { REPORT_LINKS, REPORT_SCREENS, REPORT_TABS } from './reportScreens';
import type { AccountLink, ScreenMap, StackParams, TabDefinition } from './types';
import { ADMIN_VAN_LINKS, DELEGATE_VAN_SCREENS, OFFICE_VAN_SCREENS } from './vanScreens';

interface RoleNavigation {
  tabs: TabDefinition[];
  screens: Partial<ScreenMap<StackParams>>;
  accountLinks: AccountLink[];
}

export const ROLE_NAVIGATION: Record<Role, RoleNavigation> = {
  admin: {
    tabs: [...ORGANIZATION_TABS, ...CATALOGUE_TABS, ...CUSTOMER_TABS],
    screens: {
      ...ORGANIZATION_SCREENS,
      ...CATALOGUE_SCREENS,
      ...PLANNING_SCREENS,
      ...REPORT_SCREENS,
      ...OFFICE_ACCOUNT_SCREENS,
      ...OFFICE_VAN_SCREENS,
    },
    accountLinks: [...COMPANY_SETTINGS_LINKS, ...REPORT_LINKS, ...ADMIN_VAN_LINKS],
  },
  supervisor: {
    tabs: [...PLANNING_TABS, ...REPORT_TABS, ...CUSTOMER_TABS],
    screens: {
      ...ORGANIZATION_SCREENS,
      ...CATALOGUE_SCREENS,
      ...PLANNING_SCREENS,
      ...REPORT_SCREENS,
      ...OFFICE_ACCOUNT_SCREENS,
      ...OFFICE_VAN_SCREENS,
    },
    accountLinks: CREDIT_SETTING_LINKS,
  },
  delegate: {
    tabs: DELEGATE_TABS,
    screens: { ...DELEGATE_SCREENS, ...DELEGATE_ACCOUNT_SCREENS, ...DELEGATE_VAN_SCREENS },
    accountLinks: [],
  },
};
