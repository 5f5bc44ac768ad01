import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { HeaderAction, showToast } from '@/components/ui';
import type { Customer } from '@/domain/types';
import { createDirectionsUrl, createPhoneUrl } from '@/lib/contactLinks';
import { t } from '@/lib/i18n';

export function getDirectionsUrl(customer: Customer): string | null {
  return createDirectionsUrl(customer, Platform.OS);
}

export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast({ tone: 'danger', title: t('customer.noApp') }));
}

/** Header buttons that open the phone's dialler and maps app. */
export function ContactActions({ customer }: { customer: Customer }): ReactElement {
  const { phone } = customer;
  const directionsUrl = getDirectionsUrl(customer);
  return (
    <>
      {phone ? (
        <HeaderAction
          icon="phone"
          label={t('customer.call')}
          onPress={() => openExternalUrl(createPhoneUrl(phone))}
        />
      ) : null}
      {directionsUrl ? (
        <HeaderAction
          icon="navigation"
          label={t('customer.directions')}
          onPress={() => openExternalUrl(directionsUrl)}
        />
      ) : null}
    </>
  );
}
