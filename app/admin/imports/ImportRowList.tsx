import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ItemList, Text } from '@/components/ui';
import type { RowStatus } from '@/domain/api/imports';
import { usePlatform } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import { createCountOptions } from '@/lib/countOptions';
import { t } from '@/lib/i18n';
import { createInvalidRowsFile } from '@/services/import/exportFiles';
import { countRows } from '@/services/import/importRows';
import type { ImportJob, ImportRow } from '@/services/import/types';
import { spacing } from '@/theme';

import { ImportRowCard } from './ImportRowCard';
import { StatusTiles } from './StatusTiles';

/** The list starts with the first of these that has rows. */
const STATUS_PRIORITY: RowStatus[] = ['invalid', 'changed', 'new', 'unchanged'];

interface ImportRowListProps {
  job: ImportJob;
  rows: ImportRow[];
  /** Shown above the counts. */
  children: ReactNode;
}

export function ImportRowList({ job, rows, children }: ImportRowListProps): ReactElement {
  const { shareCsv } = usePlatform();
  const shareInvalidRowsAction = useAction(() => shareCsv(createInvalidRowsFile(job)));
  const [selectedStatus, setSelectedStatus] = useState<RowStatus | null>(null);
  const counts = useMemo(() => countRows(rows), [rows]);
  const status = selectedStatus ?? STATUS_PRIORITY.find((entry) => counts[entry] > 0) ?? 'new';
  const items = useMemo(
    () =>
      rows
        .filter((row) => row.outcome.status === status)
        .map((row) => ({ id: String(row.rowNumber), row })),
    [rows, status],
  );

  const header = (
    <>
      {children}
      <StatusTiles counts={counts} selectedStatus={status} onSelect={setSelectedStatus} />
      {status === 'invalid' && counts.invalid > 0 && (
        <Button
          variant="tinted"
          icon="share-2"
          label={t('importRows.shareInvalid', createCountOptions(counts.invalid))}
          onPress={shareInvalidRowsAction.run}
          isLoading={shareInvalidRowsAction.isRunning}
        />
      )}
    </>
  );

  return (
    <ItemList
      items={items}
      renderItem={({ row }) => <ImportRowCard setup={job} row={row} />}
      header={header}
      placeholder={
        <Text color="textMuted" isCentered style={styles.placeholder}>
          {t(`importRows.none.${status}`)}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingVertical: spacing.xl },
});
