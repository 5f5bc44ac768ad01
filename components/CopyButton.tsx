import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { IconButton, showToast } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { t } from '@/lib/i18n';

export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const copyAction = useAction(async () => {
    await setStringAsync(text);
    showToast({ tone: 'success', title: t('common.copied') });
  });
  return <IconButton icon="copy" label={label} onPress={copyAction.run} />;
}
