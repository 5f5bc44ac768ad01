import type { ReactElement } from 'react';

import { SelectField, SubmitActions } from '@/components/form';
import { EmptyState, Notice, Sheet } from '@/components/ui';
import type { PersonRequest } from '@/domain/api/organization';
import { countActiveDelegates, type Person } from '@/domain/people';
import { personSchema } from '@/domain/schemas/organization';
import { useUsersQuery } from '@/hooks/users';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';

import { listUserOptions } from '../userOptions';

const replacementSchema = personSchema.pick(['replacementSupervisorId']);

interface AccessChangeSheetProps {
  person: Person;
  request: PersonRequest;
  onConfirm(request: PersonRequest): Promise<void>;
  onClose(): void;
}

/** Confirms a deactivation or a role change, and asks who receives a supervisor's delegates. */
export function AccessChangeSheet({
  person,
  request,
  onConfirm,
  onClose,
}: AccessChangeSheetProps): ReactElement {
  const users = useUsersQuery().data ?? [];
  const delegateCount = countActiveDelegates(users, person.id);
  const isDeactivation = person.active && !request.active;
  const form = useSchemaForm({
    schema: replacementSchema,
    defaultValues: { replacementSupervisorId: '' },
    onSubmit: (replacement) => onConfirm({ ...request, ...replacement }),
  });

  return (
    <Sheet
      title={t(isDeactivation ? 'people.deactivateTitle' : 'people.changeRoleTitle')}
      subtitle={person.name}
      onClose={onClose}
      footer={
        <SubmitActions
          form={form}
          variant={isDeactivation ? 'tinted' : 'filled'}
          tone="danger"
          label={t(isDeactivation ? 'people.deactivate' : 'people.changeRole')}
        />
      }
    >
      {isDeactivation && (
        <Notice
          tone="warning"
          title={t('people.deactivation')}
          message={t(`people.deactivationHints.${person.role}`)}
        />
      )}
      {request.role !== person.role && (
        <Notice
          tone="warning"
          icon="smartphone"
          title={t(`people.roleChanges.${request.role}`)}
          message={t(`people.roleChangeHints.${request.role}`)}
        />
      )}
      {delegateCount > 0 && (
        <SelectField
          control={form.control}
          name="replacementSupervisorId"
          label={t('people.replacement')}
          hint={t('people.replacementHint', { count: delegateCount })}
          options={listUserOptions(users, 'supervisor', person.id)}
          placeholder={
            <EmptyState
              icon="users"
              title={t('people.noReplacement')}
              hint={t('people.noReplacementHint')}
            />
          }
        />
      )}
    </Sheet>
  );
}
