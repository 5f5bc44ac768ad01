import { sortBy } from 'es-toolkit';

import type { Option } from '@/components/ui';
import { hasActiveRole } from '@/domain/people';
import { normalizeSearchText } from '@/domain/search';
import type { Role, User } from '@/domain/types';

/** Returns the active users with `role`, by name, except `excludedUserId`. */
export function listUserOptions(users: User[], role: Role, excludedUserId?: string): Option[] {
  const candidates = users.filter(
    (user) => hasActiveRole(user, role) && user.id !== excludedUserId,
  );
  return sortBy(candidates, [({ name }) => normalizeSearchText(name)]).map((user) => ({
    value: user.id,
    label: user.name,
    description: user.email,
  }));
}
