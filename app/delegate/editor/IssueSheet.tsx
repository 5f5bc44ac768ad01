import type { ReactElement } from 'react';

import { Button, LargeAmount, Notice, playSuccessHaptic, Sheet, Text } from '@/components/ui';
import { checkCredit } from '@/domain/credit';
import type { Customer, DraftLine, MinorUnits } from '@/domain/types';
import { useProjectedBalance } from '@/hooks/delegateRecords';
import { useCompany, useDelegateWorkspace } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import { useOwnVanStock } from '@/hooks/vanStock';
import { formatAmount } from '@/lib/format';
import { t } from '@/lib/i18n';
import { issueInvoice, type SaleTerms } from '@/services/sales/issueInvoice';

import { StockWarning } from './StockWarning';

interface IssueSheetProps {
  draftId: string;
  customer: Customer;
  lines: DraftLine[];
  total: MinorUnits;
  onIssued(): void;
  onClose(): void;
}

export function IssueSheet({
  draftId,
  customer,
  lines,
  total,
  onIssued,
  onClose,
}: IssueSheetProps): ReactElement {
  const workspace = useDelegateWorkspace();
  const { currency, creditPolicy } = useCompany();
  const stock = useOwnVanStock();
  const balance = useProjectedBalance(customer);
  const credit = checkCredit({ balance, total, creditLimit: customer.creditLimit, creditPolicy });
  const isBlocked = credit.result === 'block';
  const issueAction = useAction(async (terms: SaleTerms) => {
    await issueInvoice(workspace, draftId, terms);
    playSuccessHaptic();
    onClose();
    onIssued();
  });

  const footer = (
    <>
      <Button
        icon="check-circle"
        label={t('editor.cash')}
        onPress={() => issueAction.run('cash')}
      />
      <Button
        variant="tinted"
        icon="clock"
        label={t('editor.credit')}
        isDisabled={isBlocked}
        onPress={() => issueAction.run('credit')}
      />
    </>
  );

  return (
    <Sheet
      title={t('editor.termsTitle')}
      subtitle={t('editor.termsHint')}
      onClose={onClose}
      footer={footer}
    >
      <LargeAmount value={formatAmount(total)} currency={currency} />
      <Text color="textMuted">
        {t('editor.creditBalance', { amount: formatAmount(balance + total) })}
      </Text>
      {credit.result !== 'allow' && (
        <Notice
          tone={isBlocked ? 'danger' : 'warning'}
          title={t('editor.overLimit', { amount: formatAmount(credit.excess) })}
          message={t(isBlocked ? 'editor.creditBlock' : 'editor.creditWarning')}
        />
      )}
      {stock && <StockWarning lines={lines} stock={stock} />}
    </Sheet>
  );
}
