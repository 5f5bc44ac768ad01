import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { useUser } from '@/hooks/services';

import { ROLE_NAVIGATION } from './roles';
import { DelegateTabs, RoleTabs } from './RoleTabs';
import type { ScreenName, StackParams } from './types';
import { AccountScreen } from '../common/account/AccountScreen';
import { ChangePasswordScreen } from '../common/account/ChangePasswordScreen';

const Stack = createNativeStackNavigator<StackParams>();

export function RoleNavigator(): ReactElement {
  const { role } = useUser();
  const { tabs, screens, accountLinks } = ROLE_NAVIGATION[role];
  const Tabs = role === 'delegate' ? DelegateTabs : RoleTabs;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs">{() => <Tabs tabs={tabs} />}</Stack.Screen>
      <Stack.Screen name="Account">{() => <AccountScreen links={accountLinks} />}</Stack.Screen>
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name as ScreenName} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
