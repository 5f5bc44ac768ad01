import { useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';

import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  const flow = useImportFlow(route.params.kind);
  const { task, file, setup, preview, result } = flow;
  // It is kept here because answering a format question builds the preview again.
  const [createsPosClasses, setCreatesPosClasses] = useState(true);

  if (task.progress) return <ProgressStep flow={flow} progress={task.progress} />;
  if (result) return <ResultStep flow={flow} job={result} />;
  if (preview) {
    return (
      <PreviewStep
        flow={flow}
        preview={preview}
        createsPosClasses={createsPosClasses}
        onCreatesPosClassesChange={setCreatesPosClasses}
      />
    );
  }
  if (file && setup) return <ColumnsStep flow={flow} file={file} setup={setup} />;
  return <FileStep flow={flow} />;
}
