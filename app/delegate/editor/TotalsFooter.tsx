import { useState, type ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FigureList } from '@/components/records/DocumentCard';
import { Button, Notice } from '@/components/ui';
import { calculateInvoiceTotals } from '@/domain/invoiceTotals';
import { useDrafts } from '@/hooks/delegateRecords';
import { useCustomerPosClass } from '@/hooks/posClasses';
import { useReplica } from '@/hooks/replica';
import { useCompany } from '@/hooks/services';
import { t } from '@/lib/i18n';
import { createTotalFigures } from '@/services/printing/invoiceDocument';
import type { DraftTarget } from '@/services/sales/drafts';

import { IssueSheet } from './IssueSheet';

export function TotalsFooter({
  target,
  onIssued,
}: {
  target: DraftTarget;
  onIssued(): void;
}): ReactElement {
  const { taxRate, currency } = useCompany();
  const customer = useReplica((replica) => replica.customers.get(target.customerId));
  const posClass = useCustomerPosClass(customer);
  const lines = useDrafts((draftsById) => draftsById[target.draftId]?.lines) ?? [];
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [isIssueOpen, setIsIssueOpen] = useState(false);
  if (!customer || !posClass)
    return <Notice tone="danger" title={t('errors.customerUnavailable')} />;

  const rates = { discountPct: posClass.discountPct, taxRate };
  const totals = calculateInvoiceTotals({ lines, ...rates });
  const figures = createTotalFigures(
    { ...totals, ...rates, posClassName: posClass.name },
    currency,
  );

  return (
    <>
      {/* With the keyboard open, only the total is shown, to leave room for the search results. */}
      <FigureList figures={isKeyboardVisible ? figures.slice(-1) : figures} />
      <Button
        icon="check"
        label={t('editor.issue')}
        isDisabled={lines.length === 0}
        onPress={() => setIsIssueOpen(true)}
      />
      {isIssueOpen && (
        <IssueSheet
          draftId={target.draftId}
          customer={customer}
          lines={lines}
          total={totals.total}
          onIssued={onIssued}
          onClose={() => setIsIssueOpen(false)}
        />
      )}
    </>
  );
}
