import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { CreditNoteDetails } from '@/components/records/CreditNoteDetails';
import { Screen, StackHeader } from '@/components/ui';
import type { CreditNote } from '@/domain/types';
import { useDocumentQuery } from '@/hooks/documents';
import { t } from '@/lib/i18n';

import type { ScreenProps } from '../../navigation/types';

/** A credit note read from the server, for an admin or a supervisor. */
export function OfficeCreditNoteScreen({ route }: ScreenProps<'OfficeCreditNote'>): ReactElement {
  const queryClient = useQueryClient();
  const creditNoteQuery = useDocumentQuery('creditNotes', route.params.creditNoteId);
  const creditNote = creditNoteQuery.data;
  return (
    <Screen
      header={<StackHeader title={t('creditNote.title')} subtitle={creditNote?.number} />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <StaleDataNotice query={creditNoteQuery} />
      <QueryGate query={creditNoteQuery}>
        {creditNote && <OfficeCreditNoteDetails creditNote={creditNote} />}
      </QueryGate>
    </Screen>
  );
}

function OfficeCreditNoteDetails({ creditNote }: { creditNote: CreditNote }): ReactElement {
  const navigation = useNavigation();
  const { invoiceId, isCounted } = creditNote;
  const invoiceQuery = useDocumentQuery('invoices', invoiceId, { enabled: !isCounted });
  return (
    <CreditNoteDetails
      creditNote={creditNote}
      invoice={invoiceQuery.data}
      onOpenInvoice={() => navigation.navigate('OfficeInvoice', { invoiceId }, { pop: true })}
    />
  );
}
