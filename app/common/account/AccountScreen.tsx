import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { AccountLink } from '@/app/navigation/types';
import {
  Button,
  IconCircle,
  ListRow,
  Screen,
  SectionHeader,
  SegmentedControl,
  StackHeader,
  Text,
} from '@/components/ui';
import { useServices } from '@/hooks/services';
import { t } from '@/lib/i18n';
import { APPEARANCES } from '@/stores/preferences';

import { ProfileCard } from './ProfileCard';
import { SignOutDialog } from './SignOutDialog';

const APPEARANCE_OPTIONS = APPEARANCES.map((value) => ({
  value,
  label: t(`account.appearances.${value}`),
}));
const PRINTER_LINK: AccountLink = {
  screenName: 'Printer',
  icon: 'printer',
  title: t('printer.title'),
};
const PASSWORD_LINK: AccountLink = {
  screenName: 'ChangePassword',
  icon: 'lock',
  title: t('account.password.title'),
};

export function AccountScreen({ links }: { links: AccountLink[] }): ReactElement {
  const navigation = useNavigation();
  const { platform, preferences } = useServices();
  const appearance = useStore(preferences, (state) => state.appearance);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const printerLinks = platform.receiptPrinter ? [PRINTER_LINK] : [];

  return (
    <Screen header={<StackHeader title={t('common.account')} />}>
      <ProfileCard />
      <SectionHeader title={t('account.appearance')} />
      <SegmentedControl
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => preferences.setState({ appearance: value })}
      />
      <SectionHeader title={t('account.settings')} />
      {[...links, ...printerLinks, PASSWORD_LINK].map(({ screenName, icon, title }) => (
        <ListRow
          key={screenName}
          leading={<IconCircle icon={icon} />}
          title={title}
          onPress={() => navigation.navigate(screenName)}
        />
      ))}
      <Button
        variant="tinted"
        tone="danger"
        icon="log-out"
        label={t('account.signOut.action')}
        onPress={() => setIsSignOutOpen(true)}
      />
      <Text variant="caption" color="textMuted" isCentered>
        {t('account.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
      {isSignOutOpen && <SignOutDialog onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
