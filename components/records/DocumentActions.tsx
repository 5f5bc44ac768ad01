import type { ReactElement } from 'react';

import { Button, ButtonRow, showToast } from '@/components/ui';
import { usePlatform } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import { t } from '@/lib/i18n';
import type { HtmlDocument } from '@/platform/types';
import type { PrintableDocument } from '@/services/printing/printableDocument';
import { renderHtmlDocument } from '@/services/printing/renderHtml';

/** Prints or shares a stored document. A failure never affects the record. */
export function DocumentActions({ document }: { document: PrintableDocument }): ReactElement {
  const platform = usePlatform();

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

  const printAction = useAction(() =>
    outputDocument(platform.printDocument, t('documents.printFailed')),
  );
  const shareAction = useAction(() =>
    outputDocument(platform.sharePdf, t('documents.shareFailed')),
  );
  return (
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
  );
}
