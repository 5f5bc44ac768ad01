import type { ReactElement } from 'react';

import { Card, IconCircle, RadioCards, RowContent } from '@/components/ui';
import type { CellFormat } from '@/domain/imports/cellFormats';
import { parseAmount } from '@/domain/numberInput';
import { formatAmount, formatDate, isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';
import { getFieldLabel } from '@/services/import/importTexts';
import type { FormatQuestion } from '@/services/import/types';

interface FormatQuestionCardProps {
  question: FormatQuestion;
  onAnswer(format: CellFormat): void;
}

export function FormatQuestionCard({ question, onAnswer }: FormatQuestionCardProps): ReactElement {
  const { fieldName, type, source, example } = question;
  const options = example.readings.map(({ format, value }) => ({
    value: format,
    label: type === 'date' ? formatDate(value) : formatAmountReading(value),
    description: t(`importPreview.formats.${format}`),
  }));
  return (
    <Card>
      <RowContent
        leading={<IconCircle icon="help-circle" tone={source.format ? 'accent' : 'warning'} />}
        title={t('importPreview.formatQuestion', {
          field: getFieldLabel(fieldName),
          text: isolateDirection(example.text),
        })}
        subtitle={source.format ? null : t('importPreview.formatHint')}
      />
      <RadioCards options={options} value={source.format ?? null} onChange={onAnswer} />
    </Card>
  );
}

function formatAmountReading(value: string): string {
  const amount = parseAmount(value);
  return amount === null ? t('importPreview.tooManyDecimals', { value }) : formatAmount(amount);
}
