import { useState, type ReactElement } from 'react';

import { Button, Dialog } from '@/components/ui';
import type { Person } from '@/domain/people';
import { useMutatingCall } from '@/hooks/callables';
import { useAction } from '@/hooks/useAction';
import { isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';

import { TemporaryPasswordSheet, type TemporaryCredentials } from './TemporaryPasswordSheet';

export function IssuePasswordButton({
  person: { id, name, email },
}: {
  person: Person;
}): ReactElement {
  const issueTemporaryPassword = useMutatingCall('issueTemporaryPassword');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [credentials, setCredentials] = useState<TemporaryCredentials | null>(null);
  const issueAction = useAction(async () => {
    const { temporaryPassword } = await issueTemporaryPassword({ id });
    setIsDialogOpen(false);
    setCredentials({ name, email, temporaryPassword });
  });

  return (
    <>
      <Button
        variant="tinted"
        icon="key"
        label={t('people.password.issue')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          icon="key"
          tone="warning"
          title={t('people.password.issueTitle')}
          message={t('people.password.issueMessage', { name: isolateDirection(name) })}
          confirmLabel={t('people.password.issueConfirm')}
          onConfirm={issueAction.run}
          onCancel={() => setIsDialogOpen(false)}
          isLoading={issueAction.isRunning}
        />
      )}
      {credentials && (
        <TemporaryPasswordSheet credentials={credentials} onClose={() => setCredentials(null)} />
      )}
    </>
  );
}
