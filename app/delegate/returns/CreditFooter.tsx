import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, FigureRow, Text } from '@/components/ui';
import type { CreditCalculation } from '@/domain/creditNotes';
import { useCompany } from '@/hooks/services';
import { formatAmount, formatMoney, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

interface CreditFooterProps {
  credit: CreditCalculation;
  onContinue(): void;
}

/** The credit for the selected goods. Its breakdown is one line, to leave room for the list. */
export function CreditFooter({ credit, onContinue }: CreditFooterProps): ReactElement {
  const { currency } = useCompany();
  return (
    <>
      <View aria-live="polite">
        <FigureRow
          label={t('creditNote.total')}
          value={formatMoney(credit.total, currency)}
          isEmphasized
        />
        <Text variant="caption" color="textMuted">
          {joinDetails(
            t('returns.subtotal', { amount: formatAmount(credit.subtotal) }),
            credit.discount > 0 &&
              t('returns.discount', { amount: formatAmount(-credit.discount) }),
            t('returns.tax', { amount: formatAmount(credit.tax) }),
          )}
        </Text>
      </View>
      <Button
        icon="arrow-right"
        label={t('returns.continue')}
        isDisabled={credit.lines.length === 0}
        onPress={onContinue}
      />
    </>
  );
}
