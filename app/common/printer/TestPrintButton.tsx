import type { ReactElement } from 'react';

import { PrintFailureDialog } from '@/components/records/PrintFailureDialog';
import { Button } from '@/components/ui';
import { usePrintAction } from '@/hooks/printer';
import { useCompany, useServices } from '@/hooks/services';
import { t } from '@/lib/i18n';
import { printTestPage } from '@/services/printing/thermal/printReceipt';
import { createTestPageDocument } from '@/services/printing/thermal/testPageDocument';

export function TestPrintButton({ printerName }: { printerName: string }): ReactElement {
  const { dependencies } = useServices();
  const company = useCompany();
  const printAction = usePrintAction((target) => {
    const { paperSize } = target;
    const time = dependencies.getTime();
    const document = createTestPageDocument({ company, printerName, paperSize, time });
    return printTestPage({ ...target, document });
  });
  return (
    <>
      <Button
        icon="printer"
        label={t('printer.printTestPage')}
        onPress={printAction.run}
        isLoading={printAction.isRunning}
      />
      {printAction.failure && (
        <PrintFailureDialog
          failure={printAction.failure}
          onRetry={printAction.run}
          onClose={printAction.clearFailure}
        />
      )}
    </>
  );
}
