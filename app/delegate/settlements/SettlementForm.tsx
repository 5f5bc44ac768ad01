import { useState, type ReactElement } from 'react';
import type { InferType } from 'yup';

import { DiscardGuard, TextField } from '@/components/form';
import { Button, Screen, SectionHeader, StackHeader } from '@/components/ui';
import { toDecimalString } from '@/domain/money';
import { moneyCountSchema } from '@/domain/schemas/operations';
import type { Expense, MinorUnits } from '@/domain/types';
import { useProjection } from '@/hooks/delegateRecords';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';
import { describeLastSettlement } from '@/lib/vanText';

import { DaySummarySection } from './DaySummarySection';
import { ExpenseSection } from './ExpenseSection';
import { GoodsSection } from './GoodsSection';
import { MoneyCountFields } from './MoneyCountFields';
import { SubmitSettlementDialog } from './SubmitSettlementDialog';
import { useGoodsCount } from './useGoodsCount';

export function SettlementForm({ settlementId }: { settlementId: string }): ReactElement {
  const today = useToday();
  const van = useProjection((projection) => projection.van);
  const goodsCount = useGoodsCount();
  const [expenses, setExpenses] = useState<Expense[]>([]);
  const [unconfirmedInput, setUnconfirmedInput] = useState<InferType<typeof moneyCountSchema>>();
  const form = useSchemaForm({
    schema: moneyCountSchema,
    defaultValues: {
      countedCash: getDefaultCountText(van.unsettledAmounts.cash),
      countedCheques: getDefaultCountText(van.unsettledAmounts.cheque),
      note: '',
    },
    onSubmit: (input) => setUnconfirmedInput(input),
  });
  const expectedMoney = { expectedAmounts: van.unsettledAmounts, expenses };
  const stockCounts = goodsCount?.stockCounts ?? [];

  return (
    <Screen
      header={
        <StackHeader title={t('settlement.start')} subtitle={describeLastSettlement(van, today)} />
      }
      footer={<Button icon="check" label={t('settlement.submit')} onPress={form.submit} />}
    >
      <DaySummarySection today={today} />
      <ExpenseSection expenses={expenses} onChange={setExpenses} />
      <SectionHeader title={t('settlement.count')} />
      <MoneyCountFields control={form.control} expectedMoney={expectedMoney} />
      {goodsCount && <GoodsSection goodsCount={goodsCount} />}
      <TextField control={form.control} name="note" label={t('settlement.note')} multiline />
      {unconfirmedInput && (
        <SubmitSettlementDialog
          settlementId={settlementId}
          count={{ ...unconfirmedInput, ...expectedMoney, stockCounts }}
          uncountedCount={goodsCount?.uncountedCount ?? 0}
          onCancel={() => setUnconfirmedInput(undefined)}
        />
      )}
      <DiscardGuard
        isDirty={form.hasUnsavedInput || expenses.length > 0 || stockCounts.length > 0}
      />
    </Screen>
  );
}

/** An expected amount is never prefilled, so that the delegate counts it. */
function getDefaultCountText(expectedAmount: MinorUnits): string {
  return expectedAmount === 0 ? toDecimalString(0) : '';
}
