import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, IconCircle, RowContent, Text } from '@/components/ui';
import { formatAmount, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { getCellText, getFieldLabel, getProblemText } from '@/services/import/importTexts';
import type { ImportRow, ImportSetup } from '@/services/import/types';
import { spacing } from '@/theme';

import { STATUS_ICONS } from './StatusTiles';

export function ImportRowCard({
  setup,
  row,
}: {
  setup: ImportSetup;
  row: ImportRow;
}): ReactElement {
  const { rowNumber, cells, values, outcome } = row;
  const name = getCellText(setup.mapping, cells, 'name');
  const code = getCellText(setup.mapping, cells, setup.kind === 'products' ? 'sku' : 'code');
  const amount = values.unitPrice ?? values.openingBalance ?? null;

  return (
    <Card style={styles.card}>
      <RowContent
        leading={<IconCircle {...STATUS_ICONS[outcome.status]} />}
        title={name || code || t('importRows.unnamed')}
        subtitle={joinDetails(t('importRows.row', { rowNumber }), name && code)}
        value={amount === null || outcome.status === 'invalid' ? undefined : formatAmount(amount)}
      />
      {outcome.status === 'invalid' && (
        <Text color="danger">{getProblemText(setup, cells, outcome.problem)}</Text>
      )}
      {outcome.status === 'changed' && (
        <Text color="info">
          {t('importRows.changes', { fields: outcome.changedFields.map(getFieldLabel).join(', ') })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.sm },
});
