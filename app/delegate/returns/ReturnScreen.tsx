import { useMemo, useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { DiscardGuard } from '@/components/form';
import { ListScreen, playSuccessHaptic, SearchField, StackHeader } from '@/components/ui';
import { calculateCredit } from '@/domain/creditNotes';
import { listReturnedItems, type ReturnSelection } from '@/domain/returnSelection';
import { returnInputSchema } from '@/domain/schemas/returns';
import { useDelegateWorkspace } from '@/hooks/services';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { issueCreditNote } from '@/services/sales/returns';

import { CreditFooter } from './CreditFooter';
import { ReturnLineList } from './ReturnLineList';
import { ReturnReasonSheet } from './ReturnReasonSheet';

const MAX_LINE_COUNT_WITHOUT_SEARCH = 5;

export function ReturnScreen({ navigation, route }: ScreenProps<'Return'>): ReactElement {
  const { invoice } = route.params;
  const workspace = useDelegateWorkspace();
  const [creditNoteId] = useState(() => workspace.dependencies.createId());
  const [selection, setSelection] = useState<ReturnSelection>({});
  const [query, setQuery] = useState('');
  const [isReasonOpen, setIsReasonOpen] = useState(false);
  const items = useMemo(() => listReturnedItems(selection), [selection]);
  const credit = useMemo(() => calculateCredit(invoice, items), [invoice, items]);

  // The screen owns the form, so the reason is kept when its sheet closes to change a quantity.
  const form = useSchemaForm({
    schema: returnInputSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await issueCreditNote(workspace, { creditNoteId, invoiceId: invoice.id, reason, items });
      playSuccessHaptic();
      setIsReasonOpen(false);
      navigation.replace('CreditNote', { creditNoteId, isNew: true });
    },
  });

  return (
    <ListScreen
      header={
        <StackHeader
          title={t('returns.title')}
          subtitle={joinDetails(invoice.number, invoice.customerName)}
        />
      }
      toolbar={
        invoice.lines.length > MAX_LINE_COUNT_WITHOUT_SEARCH && (
          <SearchField placeholder={t('returns.search')} onSearch={setQuery} />
        )
      }
      footer={credit && <CreditFooter credit={credit} onContinue={() => setIsReasonOpen(true)} />}
    >
      <ReturnLineList
        invoice={invoice}
        query={query}
        selection={selection}
        onChange={setSelection}
      />
      {isReasonOpen && credit && (
        <ReturnReasonSheet
          form={form}
          total={credit.total}
          onClose={() => setIsReasonOpen(false)}
        />
      )}
      <DiscardGuard isDirty={items.length > 0 && !form.isSubmitting} />
    </ListScreen>
  );
}
