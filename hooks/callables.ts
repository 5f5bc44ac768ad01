import { useQueryClient } from '@tanstack/react-query';

import type { CallableInput, CallableName, CallableOutput } from '@/domain/api';

import { useWorkspace } from './services';

/**
 * Returns a function that calls a callable that changes data. It resolves after the replica and the
 * open queries have been refreshed, so the screen that the user returns to shows the change.
 */
export function useMutatingCall<Name extends CallableName>(
  name: Name,
): (input: CallableInput<Name>) => Promise<CallableOutput<Name>> {
  const { dependencies, sync } = useWorkspace();
  const queryClient = useQueryClient();
  return async (input) => {
    const output = await dependencies.backend.callFunction(name, input);
    await Promise.all([sync.runSync(), queryClient.invalidateQueries()]);
    return output;
  };
}
