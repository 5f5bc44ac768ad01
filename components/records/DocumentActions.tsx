import type { ReactElement } from 'react';

import { Button, ButtonRow, ProgressBar, showToast } from '@/components/ui';
import { usePrintAction } from '@/hooks/printer';
import { useServices } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import { t } from '@/lib/i18n';
import type { HtmlDocument } from '@/platform/types';
import type { PrintableDocument } from '@/services/printing/printableDocument';
import { renderHtmlDocument } from '@/services/printing/renderHtml';
import { printReceipt } from '@/services/printing/thermal/printReceipt';

import { PrintFailureDialog } from './PrintFailureDialog';

/** Prints or shares a stored document. A failure never affects the record. */
export function DocumentActions({ document }: { document: PrintableDocument }): ReactElement {
  const { dependencies, platform } = useServices();

  async function outputDocument(
    sendDocument: (htmlDocument: HtmlDocument) => Promise<void>,
    failureTitle: string,
  ): Promise<void> {
    try {
      await sendDocument(renderHtmlDocument(document));
    } catch (error) {
      platform.reportError(error, 'printing');
      showToast({ tone: 'danger', title: failureTitle, message: t('documents.outputFailedHint') });
    }
  }

  const receiptAction = usePrintAction((target) =>
    printReceipt(dependencies, { ...target, document }),
  );
  const systemDialogAction = useAction(() =>
    outputDocument(platform.printDocument, t('documents.printFailed')),
  );
  const shareAction = useAction(() =>
    outputDocument(platform.sharePdf, t('documents.shareFailed')),
  );
  const printAction = receiptAction.hasPrinter ? receiptAction : systemDialogAction;

  function switchToSystemDialog(): void {
    receiptAction.clearFailure();
    systemDialogAction.run();
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="tinted"
          icon="printer"
          label={t('documents.print')}
          onPress={printAction.run}
          isLoading={printAction.isRunning}
        />
        <Button
          variant="tinted"
          icon="share-2"
          label={t('documents.share')}
          onPress={shareAction.run}
          isLoading={shareAction.isRunning}
        />
      </ButtonRow>
      {receiptAction.isRunning && (
        <ProgressBar fraction={receiptAction.progress} label={t('printer.printing')} />
      )}
      {receiptAction.failure && (
        <PrintFailureDialog
          failure={receiptAction.failure}
          onRetry={receiptAction.run}
          onUseSystemDialog={switchToSystemDialog}
          onClose={receiptAction.clearFailure}
        />
      )}
    </>
  );
}
