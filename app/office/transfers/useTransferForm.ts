import { useState } from 'react';
import { useController } from 'react-hook-form';

import { playSelectionHaptic, showToast } from '@/components/ui';
import type { StockTransferRequest } from '@/domain/api/officePosting';
import { addQuantities } from '@/domain/money';
import { stockTransferSchema } from '@/domain/schemas/officePosting';
import { getTransferQty, setTransferQty } from '@/domain/stockTransfers';
import type { Product, StockLine } from '@/domain/types';
import { useMutatingCall } from '@/hooks/callables';
import { useWorkspace } from '@/hooks/services';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { getValidationText } from '@/lib/errorText';
import { t } from '@/lib/i18n';

type TransferTarget = Pick<StockTransferRequest, 'delegateId' | 'kind'>;

export interface TransferForm extends Pick<
  SchemaForm<StockTransferRequest>,
  'submit' | 'isSubmitting' | 'hasUnsavedInput' | 'errorMessage'
> {
  lines: StockLine[];
  setLines(lines: StockLine[]): void;
  setQuantity(product: Product, qty: number): void;
  /** Adds one unit of `product`, and returns its new quantity. Calls need no render between them. */
  addUnit(product: Product): number;
}

export function useTransferForm({ delegateId, kind }: TransferTarget): TransferForm {
  const closeScreen = useCloseScreen();
  const { dependencies } = useWorkspace();
  const transferStock = useMutatingCall('transferStock');
  const [id] = useState(() => dependencies.createId());
  const defaultValues: StockTransferRequest = { id, delegateId, kind, lines: [] };
  const form = useSchemaForm({
    schema: stockTransferSchema,
    defaultValues,
    async onSubmit(request) {
      await transferStock(request);
      showToast({ tone: 'success', title: t(`stockTransfer.saved.${kind}`) });
      closeScreen();
    },
  });
  const {
    field: { value: lines, onChange: setLines },
    fieldState: { error },
  } = useController({ control: form.control, name: 'lines' });

  function setQuantity(product: Product, qty: number): void {
    playSelectionHaptic();
    setLines(setTransferQty(form.getValues('lines'), product.id, qty));
  }

  function addUnit(product: Product): number {
    const qty = addQuantities(getTransferQty(form.getValues('lines'), product.id), 1);
    setQuantity(product, qty);
    return qty;
  }

  const errorMessage = error ? getValidationText(error.message ?? '') : form.errorMessage;
  return { ...form, errorMessage, lines, setLines, setQuantity, addUnit };
}
