import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';

/** Names the routes that lose a stop. `routeNames` is `undefined` while the routes are unknown. */
export function AffectedRoutesNotice({
  routeNames,
}: {
  routeNames: string[] | undefined;
}): ReactElement | null {
  if (!routeNames) {
    return <Notice tone="warning" icon="map" title={t('customerActions.unknownRoutes')} />;
  }
  if (routeNames.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="map"
      title={t('customerActions.affectedRoutes', { count: routeNames.length })}
      message={routeNames.map(isolateDirection).join(', ')}
    />
  );
}
