import type { PersonRole } from './api/organization';
import type { Role, User } from './types';

/** A user whom the admin manages in People. */
export type Person = User & { role: PersonRole };
export type PersonStatus = 'active' | 'passwordPending' | 'deactivated';

export function isPerson(user: User): user is Person {
  return user.role !== 'admin';
}

export function hasActiveRole(user: Pick<User, 'role' | 'active'>, role: Role): boolean {
  return user.active && user.role === role;
}

export function getPersonStatus({ active, mustChangePassword }: User): PersonStatus {
  if (!active) return 'deactivated';
  return mustChangePassword ? 'passwordPending' : 'active';
}

export function countActiveDelegates(users: readonly User[], supervisorId: string): number {
  return users.filter((user) => user.active && user.supervisorId === supervisorId).length;
}
