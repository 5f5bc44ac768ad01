import type { ReactElement } from 'react';

import { Button, IconCircle, ListRow } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { PairedDevice } from '@/platform/hardwareTypes';

interface ChosenPrinterRowProps {
  printer: PairedDevice | null;
  onForget(): void;
}

export function ChosenPrinterRow({ printer, onForget }: ChosenPrinterRowProps): ReactElement {
  if (!printer) {
    return (
      <ListRow
        leading={<IconCircle icon="printer" tone="textMuted" />}
        title={t('printer.notChosen')}
        subtitle={t('printer.notChosenHint')}
      />
    );
  }
  return (
    <ListRow
      leading={<IconCircle icon="printer" />}
      title={printer.name}
      subtitle={t('printer.chosenHint')}
      trailing={<Button variant="text" label={t('printer.forget')} onPress={onForget} />}
    />
  );
}
