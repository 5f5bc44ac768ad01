import { useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { SaveFormScreen, EmailField, SwitchField, TextField } from '@/components/form';
import { SectionHeader, showToast } from '@/components/ui';
import type { PersonRequest } from '@/domain/api/organization';
import { hasActiveRole } from '@/domain/people';
import { personSchema } from '@/domain/schemas/organization';
import { useMutatingCall } from '@/hooks/callables';
import { useServices } from '@/hooks/services';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';

import { AccessChangeSheet } from './AccessChangeSheet';
import { IssuePasswordButton } from './IssuePasswordButton';
import { createNewPersonValues, toPersonValues } from './personFormValues';
import { RoleFields } from './RoleFields';
import { TemporaryPasswordSheet, type TemporaryCredentials } from './TemporaryPasswordSheet';

export function PersonFormScreen({ route }: ScreenProps<'PersonForm'>): ReactElement {
  const { person, initialRole = 'delegate' } = route.params;
  const closeScreen = useCloseScreen();
  const { dependencies } = useServices();
  const savePerson = useMutatingCall('savePerson');
  const [credentials, setCredentials] = useState<TemporaryCredentials | null>(null);
  const [pendingRequest, setPendingRequest] = useState<PersonRequest | null>(null);
  const [defaultValues] = useState(() =>
    person ? toPersonValues(person) : createNewPersonValues(dependencies.createId(), initialRole),
  );

  async function submitRequest(request: PersonRequest): Promise<void> {
    const { temporaryPassword } = await savePerson(request);
    showToast({ tone: 'success', title: t('common.saved') });
    if (temporaryPassword === null) closeScreen();
    else setCredentials({ name: request.name, email: request.email, temporaryPassword });
  }

  const form = useSchemaForm({
    schema: personSchema,
    defaultValues,
    async onSubmit(request) {
      const isAccessEnding = person?.active && !hasActiveRole(request, person.role);
      if (isAccessEnding) setPendingRequest(request);
      else await submitRequest(request);
    },
  });

  return (
    <SaveFormScreen
      title={t(person ? 'people.edit' : 'people.add')}
      form={form}
      isDiscardGuardDisabled={credentials !== null || pendingRequest !== null}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('people.name')}
        autoCapitalize="words"
        autoComplete="off"
        {...form.getNextFieldProps('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        hint={t('people.emailHint')}
        autoComplete="off"
        returnKeyType="done"
      />
      <SectionHeader title={t('people.access')} />
      <RoleFields control={form.control} personId={defaultValues.id} />
      <SwitchField
        control={form.control}
        name="active"
        label={t('people.active')}
        hint={t('people.activeHint')}
      />
      {person?.active && <IssuePasswordButton person={person} />}
      {person && pendingRequest && (
        <AccessChangeSheet
          person={person}
          request={pendingRequest}
          onConfirm={submitRequest}
          onClose={() => setPendingRequest(null)}
        />
      )}
      {credentials && <TemporaryPasswordSheet credentials={credentials} onClose={closeScreen} />}
    </SaveFormScreen>
  );
}
