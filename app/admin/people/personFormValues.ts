import type { PersonRequest, PersonRole } from '@/domain/api/organization';
import type { Person } from '@/domain/people';

/** The select fields hold empty text in place of `null`. */
export interface PersonFormValues extends PersonRequest {
  supervisorId: string;
  replacementSupervisorId: string;
}

export function createNewPersonValues(id: string, role: PersonRole): PersonFormValues {
  return {
    id,
    isNew: true,
    name: '',
    email: '',
    role,
    supervisorId: '',
    active: true,
    replacementSupervisorId: '',
  };
}

export function toPersonValues({
  id,
  name,
  email,
  role,
  supervisorId,
  active,
}: Person): PersonFormValues {
  return {
    id,
    isNew: false,
    name,
    email,
    role,
    supervisorId: supervisorId ?? '',
    active,
    replacementSupervisorId: '',
  };
}
