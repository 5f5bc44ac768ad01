import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { getDirectionsUrl, openExternalUrl } from '@/components/customers/externalLinks';
import { Card, FigureRow, IconButton, RowContent, type IconName } from '@/components/ui';
import { formatCoordinate } from '@/domain/coordinateInput';
import type { Customer } from '@/domain/types';
import { createPhoneUrl } from '@/lib/contactLinks';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import { useCustomerRouteNames } from './useCustomerRouteNames';

export function CustomerDetailsCard({ customer }: { customer: Customer }): ReactElement {
  const { address, lat, lng, phone, code, taxNumber } = customer;
  const routeNames = useCustomerRouteNames(customer.id);
  const directionsUrl = getDirectionsUrl(customer);
  const coordinatesText =
    lat === null
      ? t('customerDetail.noCoordinates')
      : `${formatCoordinate(lat)}, ${formatCoordinate(lng)}`;

  return (
    <Card>
      <RowContent
        title={address}
        subtitle={coordinatesText}
        trailing={
          directionsUrl && (
            <LinkButton icon="navigation" label={t('customer.directions')} url={directionsUrl} />
          )
        }
      />
      {phone !== null && (
        <RowContent
          title={phone}
          subtitle={t('customerDetail.phone')}
          trailing={
            <LinkButton icon="phone" label={t('customer.call')} url={createPhoneUrl(phone)} />
          }
        />
      )}
      <Divider />
      <FigureRow label={t('customerDetail.routes')} value={getRoutesText(routeNames)} />
      {code !== null && <FigureRow label={t('customerDetail.code')} value={code} />}
      {taxNumber !== null && <FigureRow label={t('customerDetail.taxNumber')} value={taxNumber} />}
    </Card>
  );
}

function LinkButton({
  url,
  ...props
}: {
  icon: IconName;
  label: string;
  url: string;
}): ReactElement {
  return (
    <IconButton
      {...props}
      color="accent"
      backgroundColor="surfaceVariant"
      onPress={() => openExternalUrl(url)}
    />
  );
}

function getRoutesText(routeNames: string[] | undefined): string {
  if (!routeNames) return t('customerDetail.routesNotLoaded');
  return routeNames.length === 0 ? t('customerList.noRoute') : joinDetails(...routeNames);
}
