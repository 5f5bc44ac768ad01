import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui';
import { useServices, useWorkspace } from '@/hooks/services';
import { t } from '@/lib/i18n';

export function SignOutDialog({ onClose }: { onClose(): void }): ReactElement {
  const { session } = useServices();
  const unsentCount = useWorkspace().delegate?.queue.store.getState().entries.length ?? 0;
  return (
    <Dialog
      icon="log-out"
      tone={unsentCount > 0 ? 'warning' : 'accent'}
      title={t('account.signOut.title')}
      message={
        unsentCount > 0
          ? t('account.signOut.unsent', { count: unsentCount })
          : t('account.signOut.message')
      }
      confirmLabel={t('account.signOut.action')}
      onConfirm={() => void session.signOut()}
      onCancel={onClose}
    />
  );
}
