import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

export interface Action<Input> {
  /** Starts the task unless it is running. The query client shows a failure as a toast. */
  run(input: Input): void;
  isRunning: boolean;
}

/** Wraps a task that a button starts. A form uses `useSchemaForm` instead. */
export function useAction<Input = void>(
  executeTask: (input: Input) => Promise<unknown>,
): Action<Input> {
  const { mutate, isPending } = useMutation({ mutationFn: (input: Input) => executeTask(input) });
  // Two taps can arrive before `isPending` has rendered.
  const hasStarted = useRef(false);

  function startTask(input: Input): void {
    if (hasStarted.current) return;
    hasStarted.current = true;
    mutate(input, {
      onSettled() {
        hasStarted.current = false;
      },
    });
  }

  return { run: startTask, isRunning: isPending };
}
