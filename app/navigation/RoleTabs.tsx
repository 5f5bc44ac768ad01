import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { renderPaperIcon, TabBar } from '@/components/ui';
import { useOpenRejections, useQueueEntries } from '@/hooks/delegateRecords';
import { t } from '@/lib/i18n';

import type { TabDefinition, TabName, TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();
const MAX_BADGE_COUNT = 99;

interface RoleTabsProps {
  tabs: TabDefinition[];
  badges?: Partial<Record<TabName, string>>;
}

export function RoleTabs({ tabs, badges }: RoleTabsProps): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ color, size }) => renderPaperIcon({ name: icon, color, size }),
            tabBarBadge: badges?.[name],
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

/** Shows the pending count on the Sync tab, or a mark when a record needs attention. */
export function DelegateTabs({ tabs }: RoleTabsProps): ReactElement {
  const badge = getSyncBadge(useQueueEntries().length, useOpenRejections().length);
  return <RoleTabs tabs={tabs} badges={{ Sync: badge }} />;
}

function getSyncBadge(pendingCount: number, rejectionCount: number): string | undefined {
  if (pendingCount > MAX_BADGE_COUNT) return `${MAX_BADGE_COUNT}+`;
  if (pendingCount > 0) return String(pendingCount);
  return rejectionCount > 0 ? '!' : undefined;
}
