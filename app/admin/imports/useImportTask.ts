import { useEffect, useRef, useState } from 'react';

import { getErrorCode } from '@/domain/errors';
import { usePlatform } from '@/hooks/services';
import type { TaskOptions } from '@/services/import/tasks';

type TaskPhase = 'exporting' | 'reading' | 'checking' | 'importing';

export interface TaskProgress {
  phase: TaskPhase;
  fraction: number;
}

export interface ImportTask {
  /** `null` while no task is running. */
  progress: TaskProgress | null;
  /** The failure of the last task, until the next one starts. */
  error: unknown;
  runTask(phase: TaskPhase, executeTask: (options: TaskOptions) => Promise<void>): void;
  abortTask(): void;
}

/** Runs one long task at a time, with progress. Leaving the screen aborts it. */
export function useImportTask(): ImportTask {
  const { reportError } = usePlatform();
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [error, setError] = useState<unknown>(null);
  const runningController = useRef<AbortController | null>(null);
  useEffect(() => () => runningController.current?.abort(), []);

  const runTask: ImportTask['runTask'] = (phase, executeTask) => {
    if (runningController.current) return;
    runningController.current = new AbortController();
    const { signal } = runningController.current;
    setError(null);
    setProgress({ phase, fraction: 0 });
    void executeTask({ signal, onProgress: (fraction) => setProgress({ phase, fraction }) })
      .catch((taskError: unknown) => {
        if (signal.aborted) return;
        if (getErrorCode(taskError) === 'unexpected') reportError(taskError, 'import');
        setError(taskError);
      })
      .finally(() => {
        runningController.current = null;
        setProgress(null);
      });
  };

  return { progress, error, runTask, abortTask: () => runningController.current?.abort() };
}
