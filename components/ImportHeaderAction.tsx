import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HeaderAction } from '@/components/ui';
import type { ImportKind } from '@/domain/imports/fields';
import { t } from '@/lib/i18n';

export function ImportHeaderAction({ kind }: { kind: ImportKind }): ReactElement {
  const navigation = useNavigation();
  return (
    <HeaderAction
      icon="upload"
      label={t('importFlow.open')}
      onPress={() => navigation.navigate('Import', { kind })}
    />
  );
}
