import type { Role } from '@/domain/types';
import { t } from '@/lib/i18n';

import { ADMIN_SCREENS } from './adminScreens';
import { DELEGATE_SCREENS } from './delegateScreens';
import { OFFICE_SCREENS } from './officeScreens';
import type { AccountLink, ScreenMap, StackParams, TabDefinition } from './types';
import { CatalogueScreen } from '../admin/catalogue/CatalogueScreen';
import { DevicesScreen } from '../admin/devices/DevicesScreen';
import { PeopleScreen } from '../admin/people/PeopleScreen';
import { CustomersScreen } from '../delegate/CustomersScreen';
import { InvoicesScreen } from '../delegate/invoices/InvoicesScreen';
import { SyncScreen } from '../delegate/sync/SyncScreen';
import { TodayScreen } from '../delegate/today/TodayScreen';
import { CustomerListScreen } from '../office/customers/CustomerListScreen';
import { ReportsTabScreen } from '../office/reports/ReportsScreen';
import { RoutesScreen } from '../office/routes/RoutesScreen';
import { ToursScreen } from '../office/tours/ToursScreen';

interface RoleNavigation {
  tabs: TabDefinition[];
  accountLinks: AccountLink[];
  /** In addition to the screens that `RoleNavigator` registers for every role. */
  screens: Partial<ScreenMap<StackParams>>;
}

export const ROLE_NAVIGATION: Record<Role, RoleNavigation> = {
  admin: {
    tabs: [
      { name: 'People', icon: 'users', component: PeopleScreen },
      { name: 'Devices', icon: 'smartphone', component: DevicesScreen },
      { name: 'Catalogue', icon: 'package', component: CatalogueScreen },
      { name: 'Customers', icon: 'shopping-bag', component: CustomerListScreen },
    ],
    accountLinks: [
      { screenName: 'CompanySettings', icon: 'briefcase', title: t('company.settings') },
      { screenName: 'CreditSetting', icon: 'credit-card', title: t('creditSetting.title') },
      { screenName: 'AdminReports', icon: 'bar-chart-2', title: t('common.tabs.Reports') },
      { screenName: 'Vans', icon: 'truck', title: t('vans.title') },
    ],
    screens: { ...OFFICE_SCREENS, ...ADMIN_SCREENS },
  },
  supervisor: {
    tabs: [
      { name: 'Routes', icon: 'map', component: RoutesScreen },
      { name: 'Tours', icon: 'truck', component: ToursScreen },
      { name: 'Reports', icon: 'bar-chart-2', component: ReportsTabScreen },
      { name: 'Customers', icon: 'shopping-bag', component: CustomerListScreen },
    ],
    accountLinks: [
      { screenName: 'CreditSetting', icon: 'credit-card', title: t('creditSetting.title') },
    ],
    screens: OFFICE_SCREENS,
  },
  delegate: {
    tabs: [
      { name: 'Today', icon: 'map-pin', component: TodayScreen },
      { name: 'Customers', icon: 'shopping-bag', component: CustomersScreen },
      { name: 'Invoices', icon: 'file-text', component: InvoicesScreen },
      { name: 'Sync', icon: 'refresh-cw', component: SyncScreen },
    ],
    accountLinks: [],
    screens: DELEGATE_SCREENS,
  },
};
