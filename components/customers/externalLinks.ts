import { Linking, Platform } from 'react-native';

import { showToast } from '@/components/ui';
import type { Customer } from '@/domain/types';
import { createDirectionsUrl } from '@/lib/contactLinks';
import { t } from '@/lib/i18n';

export function getDirectionsUrl(customer: Customer): string | null {
  return createDirectionsUrl(customer, Platform.OS);
}

export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast({ tone: 'danger', title: t('customer.noApp') }));
}
