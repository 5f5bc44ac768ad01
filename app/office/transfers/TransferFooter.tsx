import type { ReactElement } from 'react';

import { FormError } from '@/components/form';
import { Button, FigureRow } from '@/components/ui';
import { addStockLines } from '@/domain/stock';
import { calculateStockValue, listStockItems } from '@/domain/stockItems';
import type { TransferKind } from '@/domain/types';
import { useProductIndex } from '@/hooks/replica';
import { useCompany } from '@/hooks/services';
import { formatMoney } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatProductCount } from '@/lib/vanText';

import type { TransferForm } from './useTransferForm';

interface TransferFooterProps {
  kind: TransferKind;
  form: TransferForm;
  /** Replaces the total while the form has no lines. */
  shortcut: ReactElement;
}

export function TransferFooter({ kind, form, shortcut }: TransferFooterProps): ReactElement {
  const { currency } = useCompany();
  const items = listStockItems(useProductIndex().items, addStockLines({}, form.lines));
  const isEmpty = form.lines.length === 0;
  return (
    <>
      <FormError message={form.errorMessage} />
      {isEmpty ? (
        shortcut
      ) : (
        <FigureRow
          label={formatProductCount(items.length)}
          value={formatMoney(calculateStockValue(items), currency)}
          isEmphasized
        />
      )}
      <Button
        icon="check"
        label={t(`stockTransfer.save.${kind}`)}
        isDisabled={isEmpty}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
