import type { Resolution, User } from '@/domain/types';

export function createResolution<Decision extends string>(
  user: User,
  decision: Decision,
  note: string | null,
): Resolution<Decision> {
  return { decision, note, userId: user.id, userName: user.name, at: Date.now() };
}
