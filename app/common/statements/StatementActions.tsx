import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/ui';
import type { Statement } from '@/domain/api/statements';
import { useCompany, usePlatform } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import { t } from '@/lib/i18n';
import { createStatementCsv } from '@/services/export/statementCsv';
import { renderStatement } from '@/services/printing/renderStatement';

export function StatementActions({ statement }: { statement: Statement }): ReactElement {
  const platform = usePlatform();
  const company = useCompany();
  const csvAction = useAction(() =>
    platform.shareCsv(createStatementCsv(statement, company.currency)),
  );
  const pdfAction = useAction(() => platform.sharePdf(renderStatement(statement, company)));
  return (
    <ButtonRow>
      <Button
        variant="tinted"
        icon="download"
        label={t('statement.shareCsv')}
        onPress={csvAction.run}
        isLoading={csvAction.isRunning}
      />
      <Button
        icon="share-2"
        label={t('statement.sharePdf')}
        onPress={pdfAction.run}
        isLoading={pdfAction.isRunning}
      />
    </ButtonRow>
  );
}
