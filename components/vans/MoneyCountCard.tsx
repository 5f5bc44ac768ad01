import type { ReactElement, ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Card, FigureRow, IconCircle, RowContent } from '@/components/ui';
import type { MinorUnits } from '@/domain/types';
import { t } from '@/lib/i18n';
import {
  createExpectedFigures,
  type CountedMethod,
  type ExpectedMoney,
} from '@/services/printing/settlementDocument';

import { DifferenceBadge, MoneyDifferenceRow } from './Differences';

const METHOD_ICONS = { cash: 'dollar-sign', cheque: 'edit-3' } as const;

interface MoneyCountCardProps {
  method: CountedMethod;
  expectedMoney: ExpectedMoney;
  /** `null` while the counted amount is not entered or not valid. */
  difference: MinorUnits | null;
  /** The counted amount, as a field or a figure. */
  children: ReactNode;
}

export function MoneyCountCard({
  method,
  expectedMoney,
  difference,
  children,
}: MoneyCountCardProps): ReactElement {
  return (
    <Card>
      <RowContent
        leading={<IconCircle icon={METHOD_ICONS[method]} />}
        title={t(`settlement.methods.${method}`)}
        trailing={difference !== null && <DifferenceBadge difference={difference} />}
      />
      {createExpectedFigures(method, expectedMoney).map((figure) => (
        <FigureRow key={figure.label} {...figure} />
      ))}
      {children}
      {difference !== null && (
        <>
          <Divider />
          <MoneyDifferenceRow method={method} difference={difference} />
        </>
      )}
    </Card>
  );
}
