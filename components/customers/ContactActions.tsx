import type { ReactElement } from 'react';

import { HeaderAction } from '@/components/ui';
import type { Customer } from '@/domain/types';
import { createPhoneUrl } from '@/lib/contactLinks';
import { t } from '@/lib/i18n';

import { getDirectionsUrl, openExternalUrl } from './externalLinks';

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
