import type { Company, EpochMs } from '@/domain/types';
import { formatDateTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { PaperSize } from '@/stores/preferences';

import { describeSeller, type PrintableDocument } from '../printableDocument';

interface TestPageContent {
  company: Company;
  printerName: string;
  paperSize: PaperSize;
  time: EpochMs;
}

export function createTestPageDocument(content: TestPageContent): PrintableDocument {
  return {
    title: t('printer.testPage.title'),
    number: t('common.appName'),
    date: formatDateTime(content.time),
    stamp: null,
    seller: describeSeller(content.company),
    buyerLabel: t('printer.title'),
    buyer: { name: content.printerName, details: [] },
    lines: [],
    figures: [
      { label: t('printer.testPage.letters'), value: t('printer.testPage.letterSample') },
      { label: t('printer.testPage.digits'), value: '0123456789' },
      {
        label: t('printer.paperWidth'),
        value: t(`printer.paperSizes.${content.paperSize}`),
        isEmphasized: true,
      },
    ],
    footer: t('printer.testPage.footer'),
  };
}
