import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { CreditNoteDetails } from '@/components/records/CreditNoteDetails';
import { EmptyState, Screen, StackHeader } from '@/components/ui';
import { useProjection } from '@/hooks/delegateRecords';
import { t } from '@/lib/i18n';

import { FinishVisitButton } from '../visit/FinishVisitButton';

export function CreditNoteScreen({ navigation, route }: ScreenProps<'CreditNote'>): ReactElement {
  const { creditNoteId, isNew } = route.params;
  const creditNote = useProjection(({ creditNotes }) => creditNotes.get(creditNoteId));
  const invoice = useProjection(({ invoices }) => creditNote && invoices.get(creditNote.invoiceId));
  return (
    <Screen
      header={<StackHeader title={t('creditNote.title')} subtitle={creditNote?.number} />}
      footer={isNew && <FinishVisitButton tourId={null} />}
    >
      {creditNote ? (
        <CreditNoteDetails
          creditNote={creditNote}
          invoice={invoice}
          onOpenInvoice={() =>
            navigation.navigate('Invoice', { invoiceId: creditNote.invoiceId }, { pop: true })
          }
        />
      ) : (
        <EmptyState
          icon="file"
          tone="textMuted"
          title={t('creditNote.notFound')}
          hint={t('creditNote.notFoundHint')}
        />
      )}
    </Screen>
  );
}
