import type { ReactElement } from 'react';

import { Chip, ChipBar, IconButton, IconCircle, ListRow, Notice } from '@/components/ui';
import { countRecognizedFields } from '@/domain/imports/mapping';
import type { ImportTable } from '@/domain/imports/table';
import { createCountOptions } from '@/lib/countOptions';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import type { ImportFile, ImportFlow } from './useImportFlow';

interface FileSummaryProps {
  flow: ImportFlow;
  file: ImportFile;
  table: ImportTable;
}

/** Names the chosen file, and offers the other sheets of a workbook. */
export function FileSummary({ flow, file, table }: FileSummaryProps): ReactElement {
  const rowNumber = table.headerRowNumber;
  return (
    <>
      <ListRow
        leading={<IconCircle icon="file-text" />}
        title={file.name}
        subtitle={joinDetails(
          t('importColumns.rowCount', createCountOptions(table.rows.length)),
          t('importColumns.headerRow', { rowNumber }),
        )}
        trailing={
          <IconButton
            icon="folder"
            color="accent"
            label={t('importColumns.changeFile')}
            onPress={flow.chooseFile}
          />
        }
      />
      {file.tables.length > 1 && (
        <ChipBar>
          {file.tables.map((sheetTable) => (
            <Chip
              key={sheetTable.sheetName}
              label={sheetTable.sheetName ?? file.name}
              isSelected={sheetTable === table}
              onPress={() => flow.selectTable(sheetTable)}
            />
          ))}
        </ChipBar>
      )}
      {countRecognizedFields(flow.kind, table.headers) === 0 && (
        <Notice
          tone="warning"
          title={t('importColumns.unrecognized')}
          message={t('importColumns.unrecognizedHint', { rowNumber })}
        />
      )}
    </>
  );
}
