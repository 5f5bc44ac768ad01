import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { DecimalField } from '@/components/form';
import { MoneyCountCard } from '@/components/vans/MoneyCountCard';
import { amountSchema } from '@/domain/schemas/fields';
import { calculateMoneyDifferences } from '@/domain/settlements';
import type { MinorUnits } from '@/domain/types';
import { useCompany } from '@/hooks/services';
import { t } from '@/lib/i18n';
import { MONEY_COUNTS, type ExpectedMoney } from '@/services/printing/settlementDocument';
import { useColors } from '@/theme';

interface MoneyCountFieldsProps {
  control: Control<Record<'countedCash' | 'countedCheques' | 'note', string>>;
  expectedMoney: ExpectedMoney;
}

export function MoneyCountFields({
  control,
  expectedMoney,
}: MoneyCountFieldsProps): ReactElement[] {
  const { currency } = useCompany();
  const { surface } = useColors();
  const [cashText, chequeText] = useWatch({ control, name: ['countedCash', 'countedCheques'] });
  const countedAmounts = {
    cash: parseCountedAmount(cashText),
    cheque: parseCountedAmount(chequeText),
  };
  const differences = calculateMoneyDifferences({
    ...expectedMoney,
    countedCash: countedAmounts.cash ?? 0,
    countedCheques: countedAmounts.cheque ?? 0,
  });

  return MONEY_COUNTS.map(({ method, fieldName }) => (
    <MoneyCountCard
      key={method}
      method={method}
      expectedMoney={expectedMoney}
      difference={countedAmounts[method] === null ? null : differences[method]}
    >
      <DecimalField
        control={control}
        name={fieldName}
        label={t(`settlement.counted.${method}`)}
        suffix={currency}
        returnKeyType="done"
        style={{ backgroundColor: surface }}
      />
    </MoneyCountCard>
  ));
}

function parseCountedAmount(text: string): MinorUnits | null {
  return amountSchema.isValidSync(text) ? amountSchema.cast(text) : null;
}
