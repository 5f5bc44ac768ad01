import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { usePlatform, useUser } from '@/hooks/services';

import { ROLE_NAVIGATION } from './roles';
import { DelegateTabs, RoleTabs } from './RoleTabs';
import type { ScreenName, StackParams } from './types';
import { AccountScreen } from '../common/account/AccountScreen';
import { ChangePasswordScreen } from '../common/account/ChangePasswordScreen';
import { PrinterScreen } from '../common/printer/PrinterScreen';
import { StatementScreen } from '../common/statements/StatementScreen';

const Stack = createNativeStackNavigator<StackParams>();

export function RoleNavigator(): ReactElement {
  const { role } = useUser();
  const { receiptPrinter } = usePlatform();
  const { tabs, screens, accountLinks } = ROLE_NAVIGATION[role];
  const Tabs = role === 'delegate' ? DelegateTabs : RoleTabs;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs">{() => <Tabs tabs={tabs} />}</Stack.Screen>
      <Stack.Screen name="Account">{() => <AccountScreen links={accountLinks} />}</Stack.Screen>
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Statement" component={StatementScreen} />
      {receiptPrinter && (
        <Stack.Screen name="Printer">
          {() => <PrinterScreen bluetooth={receiptPrinter.bluetooth} />}
        </Stack.Screen>
      )}
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name as ScreenName} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
