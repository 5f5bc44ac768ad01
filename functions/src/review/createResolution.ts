import type { Resolution, User } from '@/domain/types';

export function createResolution(
  user: User,
  decision: Resolution['decision'],
  note: string | null,
): Resolution {
  return { decision, note, userId: user.id, userName: user.name, at: Date.now() };
}
