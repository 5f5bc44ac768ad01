import type { ReactElement } from 'react';

import { Button, EmptyState } from '@/components/ui';
import { t } from '@/lib/i18n';

export function NoRoutesState({ onAdd }: { onAdd(): void }): ReactElement {
  return (
    <EmptyState icon="map" title={t('routes.empty')} hint={t('routes.emptyHint')}>
      <Button icon="plus" label={t('routes.add')} onPress={onAdd} />
    </EmptyState>
  );
}
