import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui';
import type { common } from '@/locales/en/common';

import type { AdminParams } from './adminScreens';
import type { DelegateParams } from './delegateScreens';
import type { OfficeParams } from './officeScreens';

export type TabName = keyof typeof common.tabs;
export type TabParams = Record<TabName, undefined>;

type CommonParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Account: undefined;
  ChangePassword: undefined;
  Printer: undefined;
  Statement: { customerId: string };
};

export type StackParams = CommonParams & DelegateParams & OfficeParams & AdminParams;
export type ScreenName = keyof StackParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;

/** The component of each screen in `Params`. */
export type ScreenMap<Params> = {
  [Name in keyof Params & ScreenName]: ComponentType<ScreenProps<Name>>;
};

export interface TabDefinition {
  name: TabName;
  icon: IconName;
  component: ComponentType;
}

/** A row on the Account screen that opens a screen without parameters. */
export interface AccountLink {
  screenName: {
    [Name in ScreenName]: StackParams[Name] extends undefined ? Name : never;
  }[ScreenName];
  icon: IconName;
  title: string;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
