import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, Notice } from '@/components/ui';
import { canReturnGoods } from '@/domain/creditNotes';
import { canVoidInvoice } from '@/domain/invoices';
import type { Invoice } from '@/domain/types';
import { useReplica } from '@/hooks/replica';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';

/** Opens the return form, and explains the missing Void button when a return has removed it. */
export function ReturnActions({ invoice }: { invoice: Invoice }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const hasCustomer = useReplica((replica) => replica.customers.has(invoice.customerId));
  const canReturn = canReturnGoods(invoice);
  const isVoidBlocked =
    invoice.creditNoteIds.length > 0 && canVoidInvoice({ ...invoice, creditNoteIds: [] }, today);
  return (
    <>
      {canReturn && hasCustomer && (
        <Button
          variant="tinted"
          icon="rotate-ccw"
          label={t('returns.title')}
          onPress={() => navigation.navigate('Return', { invoice })}
        />
      )}
      {isVoidBlocked && (
        <Notice
          tone="textMuted"
          title={t('returns.voidBlocked')}
          message={t(canReturn ? 'returns.voidBlockedHint' : 'returns.fullyReturnedHint')}
        />
      )}
    </>
  );
}
