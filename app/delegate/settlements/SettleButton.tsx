import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { t } from '@/lib/i18n';

export function SettleButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      icon="clipboard"
      label={t('settlement.start')}
      onPress={() => navigation.navigate('NewSettlement')}
    />
  );
}
