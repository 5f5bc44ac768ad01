import { isEqual } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';

import { ItemList, NoMatchState, Notice, SectionHeader } from '@/components/ui';
import { isInvoiceCounted } from '@/domain/invoices';
import {
  EMPTY_LINE_RETURN,
  listReturnableLines,
  selectAllLines,
  type ReturnableLine,
  type ReturnSelection,
} from '@/domain/returnSelection';
import { matchesQuery } from '@/domain/search';
import type { Invoice } from '@/domain/types';
import { t } from '@/lib/i18n';

import { ReturnLineCard, type ReturnLineProps } from './ReturnLineCard';
import { ReturnQuantitySheet } from './ReturnQuantitySheet';

interface ReturnLineListProps {
  invoice: Invoice;
  query: string;
  selection: ReturnSelection;
  onChange(selection: ReturnSelection): void;
}

export function ReturnLineList({
  invoice,
  query,
  selection,
  onChange,
}: ReturnLineListProps): ReactElement {
  const [editedLine, setEditedLine] = useState<ReturnableLine | null>(null);
  const lines = useMemo(
    () =>
      listReturnableLines(invoice)
        .filter((line) => matchesQuery(line.productName, query))
        .map((line) => ({ ...line, id: String(line.lineIndex) })),
    [invoice, query],
  );

  function getLineProps(line: ReturnableLine): ReturnLineProps {
    return {
      line,
      lineReturn: selection[line.lineIndex] ?? EMPTY_LINE_RETURN,
      onChange: (lineReturn) => onChange({ ...selection, [line.lineIndex]: lineReturn }),
    };
  }

  const fullSelection = selectAllLines(lines, selection);
  const selectionAction = isEqual(selection, fullSelection)
    ? { label: t('returns.clear'), onPress: () => onChange({}) }
    : { label: t('returns.returnAll'), onPress: () => onChange(fullSelection) };
  // A search hides the header, whose action applies to the whole invoice.
  const header = query === '' && (
    <>
      {!isInvoiceCounted(invoice) && (
        <Notice
          tone="warning"
          title={t('returns.invoiceRejected')}
          message={t('returns.invoiceRejectedHint')}
        />
      )}
      <SectionHeader title={t('returns.products')} action={selectionAction} />
    </>
  );

  return (
    <>
      <ItemList
        items={lines}
        renderItem={(line) => (
          <ReturnLineCard {...getLineProps(line)} onEdit={() => setEditedLine(line)} />
        )}
        header={header}
        placeholder={<NoMatchState />}
        scrollResetKey={query}
      />
      {editedLine && (
        <ReturnQuantitySheet {...getLineProps(editedLine)} onClose={() => setEditedLine(null)} />
      )}
    </>
  );
}
