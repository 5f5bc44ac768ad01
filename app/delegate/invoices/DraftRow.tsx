import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Badge, IconCircle, ListRow } from '@/components/ui';
import { matchesQuery } from '@/domain/search';
import type { InvoiceDraft } from '@/domain/types';
import { useDrafts } from '@/hooks/delegateRecords';
import { useReplica } from '@/hooks/replica';
import { formatDateTime, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

/** Returns the ids of the drafts whose customer's name matches `query`. */
export function useDraftIds(query: string): string[] {
  const customers = useReplica((replica) => replica.customers);
  return useDrafts(
    useShallow((draftsById: Record<string, InvoiceDraft>) =>
      Object.values(draftsById)
        .filter((draft) => matchesQuery(customers.get(draft.customerId)?.name ?? '', query))
        .map((draft) => draft.id),
    ),
  );
}

export function DraftRow({ draftId }: { draftId: string }): ReactElement | null {
  const navigation = useNavigation();
  const draft = useDrafts((draftsById) => draftsById[draftId]);
  const customerName = useReplica(
    (replica) => draft && replica.customers.get(draft.customerId)?.name,
  );
  if (!draft) return null;

  const { customerId, tourId, visitId } = draft;
  return (
    <ListRow
      leading={<IconCircle icon="edit-3" tone="warning" />}
      title={customerName ?? t('visit.customerRemoved')}
      subtitle={joinDetails(
        t('visit.productCount', { count: draft.lines.length }),
        formatDateTime(draft.editedAt),
      )}
      trailing={<Badge tone="warning" label={t('invoiceStatus.draft')} />}
      onPress={() => navigation.navigate('InvoiceEditor', { draftId, customerId, tourId, visitId })}
    />
  );
}
