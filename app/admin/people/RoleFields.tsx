import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { SegmentedField, SelectField } from '@/components/form';
import { PERSON_ROLES } from '@/domain/api/organization';
import { useUsersQuery } from '@/hooks/users';
import { t } from '@/lib/i18n';

import { listUserOptions } from '../userOptions';
import type { PersonFormValues } from './personFormValues';

const ROLE_OPTIONS = PERSON_ROLES.map((value) => ({ value, label: t(`account.roles.${value}`) }));
const NO_SUPERVISOR_OPTION = { value: '', label: t('people.noSupervisor') };

interface RoleFieldsProps {
  control: Control<PersonFormValues>;
  personId: string;
}

export function RoleFields({ control, personId }: RoleFieldsProps): ReactElement {
  const users = useUsersQuery().data ?? [];
  const role = useWatch({ control, name: 'role' });
  return (
    <>
      <SegmentedField
        control={control}
        name="role"
        options={ROLE_OPTIONS}
        hint={t(`people.roleHints.${role}`)}
      />
      {role === 'delegate' && (
        <SelectField
          control={control}
          name="supervisorId"
          label={t('people.supervisor')}
          options={[...listUserOptions(users, 'supervisor', personId), NO_SUPERVISOR_OPTION]}
        />
      )}
    </>
  );
}
