import { useState, type ReactElement } from 'react';

import { FormError } from '@/components/form';
import { Button, ProgressBar, RadioCards, Sheet, Text, type IconName } from '@/components/ui';
import type { Report, ReportScope } from '@/domain/api/reports';
import { createCountOptions } from '@/lib/countOptions';
import { t } from '@/lib/i18n';
import { EXPORT_KINDS, type ExportKind } from '@/services/export/exportReport';

import { useReportExport } from './useReportExport';
import { useScopeText } from '../useScopeText';

const EXPORT_ICONS: Record<ExportKind, IconName> = {
  report: 'bar-chart-2',
  invoices: 'file-text',
  invoiceLines: 'list',
  creditNotes: 'rotate-ccw',
  creditNoteLines: 'package',
  payments: 'arrow-down-left',
  voidedInvoices: 'slash',
};
const EXPORT_OPTIONS = EXPORT_KINDS.map((value) => ({
  value,
  icon: EXPORT_ICONS[value],
  label: t(`reports.export.names.${value}`),
  description: t(`reports.export.descriptions.${value}`),
}));

interface ExportSheetProps {
  scope: ReportScope;
  report: Report;
  onClose(): void;
}

export function ExportSheet({ scope, report, onClose }: ExportSheetProps): ReactElement {
  const [kind, setKind] = useState<ExportKind>('report');
  const {
    run: runExport,
    isRunning,
    progress,
    errorMessage,
  } = useReportExport(scope, report, onClose);

  const progressText = t('reports.export.progress', createCountOptions(progress.rowCount));
  const footer = (
    <>
      {isRunning && <Text color="textMuted">{progressText}</Text>}
      {isRunning && <ProgressBar label={progressText} fraction={progress.fraction} />}
      <FormError message={errorMessage} />
      <Button
        icon="download"
        label={t('reports.export.action')}
        isLoading={isRunning}
        onPress={() => runExport(kind)}
      />
    </>
  );

  return (
    <Sheet
      title={t('reports.export.title')}
      subtitle={useScopeText(scope)}
      footer={footer}
      onClose={onClose}
    >
      <RadioCards<ExportKind>
        options={isRunning ? EXPORT_OPTIONS.filter(({ value }) => value === kind) : EXPORT_OPTIONS}
        value={kind}
        onChange={setKind}
      />
    </Sheet>
  );
}
