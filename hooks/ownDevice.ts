import { useQuery } from '@tanstack/react-query';

import { countUnsentOperations } from '@/stores/queue/queueStorage';

import { useServices } from './services';

/** Returns `undefined` until the operating system has reported the ID. */
export function useHardwareId(): string | undefined {
  const { platform } = useServices();
  return useQuery({ queryKey: ['hardwareId'], queryFn: () => platform.getHardwareId() }).data;
}

/** Counts the unsent operations of every delegate on this device. It needs no session. */
export function useUnsentOperationCount(): number {
  const { storage } = useServices().dependencies;
  return (
    useQuery({ queryKey: ['unsentOperationCount'], queryFn: () => countUnsentOperations(storage) })
      .data ?? 0
  );
}
