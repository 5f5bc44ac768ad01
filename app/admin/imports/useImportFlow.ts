import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { ImportKind } from '@/domain/imports/fields';
import { suggestMapping } from '@/domain/imports/mapping';
import type { ImportTable } from '@/domain/imports/table';
import { usePlatform, useWorkspace } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import { previewImport } from '@/services/import/previewImport';
import { readImportFile } from '@/services/import/readImportFile';
import { runImport } from '@/services/import/runImport';
import type { ImportJob, ImportSetup } from '@/services/import/types';

import { useImportTask, type ImportTask } from './useImportTask';

export interface ImportFile {
  name: string;
  tables: ImportTable[];
}

/** `file`, `setup`, `preview` and `result` are each `null` until the user reaches their step. */
export interface ImportFlow {
  kind: ImportKind;
  task: ImportTask;
  file: ImportFile | null;
  setup: ImportSetup | null;
  preview: ImportJob | null;
  result: ImportJob | null;
  chooseFile(): void;
  selectTable(table: ImportTable): void;
  changeSetup(setup: ImportSetup): void;
  openPreview(setup: ImportSetup): void;
  closePreview(): void;
  startImport(job: ImportJob): void;
}

export function useImportFlow(kind: ImportKind): ImportFlow {
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  const { pickFile } = usePlatform();
  const task = useImportTask();
  const [file, setFile] = useState<ImportFile | null>(null);
  const [setup, setSetup] = useState<ImportSetup | null>(null);
  const [preview, setPreview] = useState<ImportJob | null>(null);
  const [result, setResult] = useState<ImportJob | null>(null);

  function selectTable(table: ImportTable): void {
    setSetup({ kind, table, mapping: suggestMapping(kind, table.headers) });
  }

  const chooseFileAction = useAction(async () => {
    const pickedFile = await pickFile();
    if (!pickedFile) return;
    task.runTask('reading', async (options) => {
      const tables = await readImportFile(kind, pickedFile, options);
      setFile({ name: pickedFile.name, tables });
      selectTable(tables[0]);
    });
  });

  function openPreview(chosenSetup: ImportSetup): void {
    setSetup(chosenSetup);
    setPreview(null);
    task.runTask('checking', async (options) => {
      setPreview(await previewImport(workspace, chosenSetup, options));
    });
  }

  function startImport(job: ImportJob): void {
    task.runTask('importing', async (options) => {
      const { job: updatedJob, error } = await runImport(workspace.dependencies, job, options);
      await Promise.all([workspace.sync.runSync(), queryClient.invalidateQueries()]);
      setResult(updatedJob);
      if (error) throw error;
    });
  }

  return {
    kind,
    task,
    file,
    setup,
    preview,
    result,
    chooseFile: chooseFileAction.run,
    selectTable,
    changeSetup: setSetup,
    openPreview,
    closePreview: () => setPreview(null),
    startImport,
  };
}
