import type { ReactElement } from 'react';

import { Badge, IconCircle, ListRow, Notice } from '@/components/ui';
import type { CreditNote, Invoice } from '@/domain/types';
import { useCompany } from '@/hooks/services';
import { useToday } from '@/hooks/useToday';
import { formatRelativeTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import { createCreditNoteDocument } from '@/services/printing/creditNoteDocument';

import { DocumentActions } from './DocumentActions';
import { DocumentCard } from './DocumentCard';
import { DocumentSummary } from './DocumentSummary';
import { getCreditNoteAppearance } from './recordAppearances';
import { SyncBadge } from './SyncBadge';

interface CreditNoteDetailsProps {
  creditNote: CreditNote;
  /** Its state explains a credit note that is not counted. */
  invoice: Invoice | undefined;
  onOpenInvoice(): void;
}

/** The body of a credit note's screen, for every role. */
export function CreditNoteDetails({
  creditNote,
  invoice,
  onOpenInvoice,
}: CreditNoteDetailsProps): ReactElement {
  const time = formatRelativeTime(creditNote.issuedAt, useToday());
  const document = createCreditNoteDocument(creditNote, useCompany());
  return (
    <>
      <DocumentSummary {...getCreditNoteAppearance(creditNote)} amount={creditNote.total}>
        <Badge tone="success" label={t('invoices.issuedAt', { time })} />
        {!creditNote.isCounted && <Badge tone="textMuted" label={t('creditNote.notCounted')} />}
        <SyncBadge syncState={creditNote.syncState} />
      </DocumentSummary>
      {!creditNote.isCounted && invoice && <UncountedNotice invoice={invoice} />}
      <DocumentActions document={document} />
      <DocumentCard document={document} />
      <Notice
        tone="textMuted"
        icon="message-square"
        title={t('creditNote.reasonTitle')}
        message={creditNote.reason}
      />
      <ListRow
        leading={<IconCircle icon="file-text" tone="info" />}
        title={t('creditNote.openInvoice')}
        subtitle={creditNote.invoiceNumber}
        onPress={onOpenInvoice}
      />
    </>
  );
}

/** An invoice with a credit note can become void only by a supervisor's dismissal. */
function UncountedNotice({ invoice }: { invoice: Invoice }): ReactElement {
  const cause = invoice.status === 'void' ? 'invoiceDismissed' : 'invoiceRejected';
  return (
    <Notice
      tone="warning"
      title={t(`creditNote.${cause}`)}
      message={t(`creditNote.${cause}Hint`)}
    />
  );
}
