import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Header, Text, Touchable, type HeaderProps } from '@/components/ui';
import { useUser } from '@/hooks/services';
import { getInitials } from '@/lib/format';
import { t } from '@/lib/i18n';
import { radius, TOUCH_SIZE, useColors } from '@/theme';

/** The header of a tab. Its avatar opens Account. */
export function TabHeader({ actions, ...props }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const avatar = (
    <Touchable
      aria-label={t('common.account')}
      onPress={() => navigation.navigate('Account')}
      style={[styles.avatar, { backgroundColor: useColors().primaryOverlay }]}
    >
      <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {getInitials(useUser().name)}
      </Text>
    </Touchable>
  );
  return (
    <Header
      {...props}
      actions={
        <>
          {actions}
          {avatar}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
