import type { EpochMs } from '@/domain/types';
import type { Backend } from '@/lib/backend/types';
import type { KeyValueStorage } from '@/lib/storage';
import type { PlatformAdapters } from '@/platform/types';

/** Everything that the services need from outside. Tests pass their own clock, network and storage. */
export interface ServiceDependencies extends Pick<
  PlatformAdapters,
  'getHardwareId' | 'reportError'
> {
  backend: Backend;
  storage: KeyValueStorage;
  createId(): string;
  getTime(): EpochMs;
}
