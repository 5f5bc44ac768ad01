import { useEffect, useRef, useState } from 'react';

import type { Report, ReportScope } from '@/domain/api/reports';
import { getErrorCode } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import { usePlatform, useWorkspace } from '@/hooks/services';
import { useAction, type Action } from '@/hooks/useAction';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { exportReport, type ExportKind, type ExportProgress } from '@/services/export/exportReport';

const INITIAL_PROGRESS: ExportProgress = { rowCount: 0, fraction: 0 };

interface ReportExport extends Action<ExportKind> {
  progress: ExportProgress;
  /** The text of a failure that the user can correct. Any other failure shows as a toast. */
  errorMessage: string | null;
}

/** Creates a CSV file and opens the share sheet. Unmounting cancels the download. */
export function useReportExport(
  scope: ReportScope,
  report: Report,
  onShared: () => void,
): ReportExport {
  const workspace = useWorkspace();
  const platform = usePlatform();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  async function shareExport(kind: ExportKind): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const result = await exportReport(workspace, {
      kind,
      scope,
      report,
      signal,
      onProgress: setProgress,
    });
    if (result.status === 'complete') {
      await platform.shareCsv(result.file);
      onShared();
    } else if (result.status === 'tooLarge') {
      setErrorMessage(
        t('reports.export.tooLarge', { maxRowCount: formatNumber(LIMITS.exportRowCount) }),
      );
    }
  }

  const action = useAction(async (kind: ExportKind) => {
    setProgress(INITIAL_PROGRESS);
    setErrorMessage(null);
    try {
      await shareExport(kind);
    } catch (error) {
      if (getErrorCode(error) !== 'unreachable') throw error;
      setErrorMessage(t('reports.export.needsConnection'));
    }
  });
  return { ...action, progress, errorMessage };
}
