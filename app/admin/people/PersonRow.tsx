import type { ReactElement } from 'react';

import { Badge, IconCircle, ListRow } from '@/components/ui';
import { countActiveDelegates, getPersonStatus, type Person } from '@/domain/people';
import { getInitials, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

const STATUS_TONES = {
  active: 'success',
  passwordPending: 'info',
  deactivated: 'textMuted',
} as const;
const ROLE_TONES = { supervisor: 'info', delegate: 'accent' } as const;

interface PersonRowProps {
  person: Person;
  /** Everyone in the company, to name a delegate's supervisor or count a supervisor's delegates. */
  people: Person[];
  onPress?(): void;
}

export function PersonRow({ person, people, onPress }: PersonRowProps): ReactElement {
  const status = getPersonStatus(person);
  const teamText =
    person.role === 'supervisor'
      ? t('people.delegateCount', { count: countActiveDelegates(people, person.id) })
      : people.find(({ id }) => id === person.supervisorId)?.name;
  return (
    <ListRow
      leading={
        <IconCircle
          text={getInitials(person.name)}
          tone={person.active ? ROLE_TONES[person.role] : 'textMuted'}
        />
      }
      title={person.name}
      subtitle={joinDetails(t(`account.roles.${person.role}`), teamText)}
      trailing={<Badge tone={STATUS_TONES[status]} label={t(`people.statuses.${status}`)} />}
      onPress={onPress}
    />
  );
}
