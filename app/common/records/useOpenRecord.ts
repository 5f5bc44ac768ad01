import { useNavigation } from '@react-navigation/native';

import type { RecordCollection } from '@/domain/customerHistory';
import { useUser } from '@/hooks/services';

/** Returns a function that opens a record: from the device for a delegate, otherwise from the server. */
export function useOpenRecord(): (collection: RecordCollection, id: string) => void {
  const navigation = useNavigation();
  const isDelegate = useUser().role === 'delegate';
  return (collection, id) => {
    switch (collection) {
      case 'invoices':
        return navigation.navigate(isDelegate ? 'Invoice' : 'OfficeInvoice', { invoiceId: id });
      case 'payments':
        return navigation.navigate(isDelegate ? 'Receipt' : 'OfficePayment', { paymentId: id });
      case 'creditNotes':
        return navigation.navigate(isDelegate ? 'CreditNote' : 'OfficeCreditNote', {
          creditNoteId: id,
        });
    }
  };
}
