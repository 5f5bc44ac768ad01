import { useNavigation } from '@react-navigation/native';
import { maxBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { IconCircle, ListRow, showToast } from '@/components/ui';
import type { Invoice } from '@/domain/types';
import { useDrafts, useProjection } from '@/hooks/delegateRecords';
import { useDelegateWorkspace } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import { formatDateTime, formatDay, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { SaleTarget } from '@/services/sales/customerDocuments';
import { repeatOrder, saveDraftLines } from '@/services/sales/drafts';

/** The quick ways into the editor: an unfinished draft, and the customer's last order. */
export function SaleShortcuts({ target }: { target: SaleTarget }): ReactElement {
  const lastInvoice = useProjection(({ invoices }) =>
    maxBy(
      [...invoices.values()].filter(
        (invoice) => invoice.customerId === target.customerId && invoice.status === 'issued',
      ),
      (invoice) => invoice.issuedAt,
    ),
  );
  return (
    <>
      <ContinueDraftRow target={target} />
      {lastInvoice && <RepeatOrderRow target={target} invoice={lastInvoice} />}
    </>
  );
}

function ContinueDraftRow({ target }: { target: SaleTarget }): ReactElement | null {
  const navigation = useNavigation();
  const workspace = useDelegateWorkspace();
  const draft = useDrafts((draftsById) =>
    maxBy(
      Object.values(draftsById).filter(({ customerId }) => customerId === target.customerId),
      ({ editedAt }) => editedAt,
    ),
  );
  const continueAction = useAction(async () => {
    if (!draft) return;
    const draftTarget = { ...target, draftId: draft.id };
    navigation.navigate('InvoiceEditor', draftTarget);
    // A draft that was started at an earlier stop, or outside a tour, now belongs to this visit.
    await saveDraftLines(workspace, draftTarget, draft.lines);
  });

  if (!draft) return null;
  return (
    <ListRow
      leading={<IconCircle icon="edit-3" tone="warning" />}
      title={t('visit.continueDraft')}
      subtitle={joinDetails(
        t('visit.productCount', { count: draft.lines.length }),
        formatDateTime(draft.editedAt),
      )}
      onPress={continueAction.run}
    />
  );
}

function RepeatOrderRow({
  target,
  invoice,
}: {
  target: SaleTarget;
  invoice: Invoice;
}): ReactElement {
  const navigation = useNavigation();
  const workspace = useDelegateWorkspace();
  const repeatAction = useAction(async () => {
    const draftTarget = { ...target, draftId: workspace.dependencies.createId() };
    navigation.navigate('InvoiceEditor', draftTarget);
    const omittedCount = await repeatOrder(workspace, draftTarget, invoice);
    if (omittedCount > 0)
      showToast({ tone: 'warning', title: t('visit.omittedProducts', { count: omittedCount }) });
  });
  return (
    <ListRow
      leading={<IconCircle icon="repeat" />}
      title={t('visit.repeatOrder')}
      subtitle={joinDetails(
        t('visit.productCount', { count: invoice.lines.length }),
        formatDay(invoice.businessDate),
      )}
      onPress={repeatAction.run}
    />
  );
}
