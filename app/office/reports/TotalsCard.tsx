import { Fragment, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { FigureRow, Text } from '@/components/ui';
import type { FigureName } from '@/domain/reports/figures';
import type { SummaryTotals } from '@/domain/types';
import { t } from '@/lib/i18n';
import { formatFigure } from '@/lib/reportText';

import { ReportCard } from './ReportCard';

/** Each group lists the inputs of its `result`. */
const FIGURE_GROUPS: { inputs: FigureName[]; result: FigureName }[] = [
  { inputs: ['invoiceCount', 'subtotal', 'discount', 'tax'], result: 'sales' },
  { inputs: ['returns'], result: 'netSales' },
  { inputs: ['collected'], result: 'outstanding' },
];

export function TotalsCard({ totals }: { totals: SummaryTotals }): ReactElement {
  return (
    <ReportCard title={t('reports.totals')}>
      {FIGURE_GROUPS.map(({ inputs, result }) => (
        <Fragment key={result}>
          {inputs.map((name) => (
            <FigureRow key={name} {...formatFigure(totals, name)} />
          ))}
          <Divider />
          <FigureRow {...formatFigure(totals, result)} isEmphasized />
        </Fragment>
      ))}
      <Text variant="caption" color="textMuted">
        {t('reports.outstandingHint')}
      </Text>
    </ReportCard>
  );
}
