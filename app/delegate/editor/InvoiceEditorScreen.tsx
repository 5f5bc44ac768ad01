import { useCallback, useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { ProductSearchField } from '@/components/scanning/ProductSearchField';
import { Dialog, HeaderAction, ListScreen, StackHeader } from '@/components/ui';
import { useDrafts } from '@/hooks/delegateRecords';
import { useReplica } from '@/hooks/replica';
import { useDelegateWorkspace } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { addDraftUnit } from '@/services/sales/addDraftUnit';

import { ProductFilterChips } from './ProductFilterChips';
import { ProductList } from './ProductList';
import { TotalsFooter } from './TotalsFooter';
import type { ProductFilter } from './useListedProducts';

export function InvoiceEditorScreen({
  navigation,
  route,
}: ScreenProps<'InvoiceEditor'>): ReactElement {
  const target = route.params;
  const closeScreen = useCloseScreen();
  const workspace = useDelegateWorkspace();
  const customerName = useReplica((replica) => replica.customers.get(target.customerId)?.name);
  // Only the count is selected here, so changing a quantity renders just its row and the totals.
  const lineCount = useDrafts((draftsById) => draftsById[target.draftId]?.lines.length ?? 0);
  const [filter, setFilter] = useState<ProductFilter>(lineCount > 0 ? 'onInvoice' : 'all');
  const [query, setQuery] = useState('');
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const showAllProducts = useCallback(() => setFilter('all'), []);

  const deleteAction = useAction(async () => {
    await workspace.delegate.drafts.removeDrafts([target.draftId]);
    setIsDeleteOpen(false);
    closeScreen();
  });

  function searchProducts(newQuery: string): void {
    setQuery(newQuery);
    if (newQuery !== '') showAllProducts();
  }

  return (
    <ListScreen
      header={
        <StackHeader
          title={t('visit.newInvoice')}
          subtitle={joinDetails(customerName, lineCount > 0 && t('editor.draftSaved'))}
          actions={
            lineCount > 0 && (
              <HeaderAction
                icon="trash-2"
                label={t('editor.deleteDraft')}
                onPress={() => setIsDeleteOpen(true)}
              />
            )
          }
        />
      }
      toolbar={
        <>
          <ProductSearchField
            placeholder={t('editor.search')}
            onSearch={searchProducts}
            onAddUnit={(product) => addDraftUnit(workspace, target, product)}
          />
          <ProductFilterChips filter={filter} lineCount={lineCount} onChange={setFilter} />
        </>
      }
      footer={
        <TotalsFooter
          target={target}
          onIssued={() => navigation.replace('Invoice', { invoiceId: target.draftId, isNew: true })}
        />
      }
    >
      <ProductList
        key={filter}
        target={target}
        filter={filter}
        query={query}
        onShowAll={showAllProducts}
      />
      {isDeleteOpen && (
        <Dialog
          icon="trash-2"
          tone="danger"
          title={t('editor.deleteTitle')}
          message={t('editor.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteAction.run}
          onCancel={() => setIsDeleteOpen(false)}
          isLoading={deleteAction.isRunning}
        />
      )}
    </ListScreen>
  );
}
