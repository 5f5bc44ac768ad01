import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureRow, Icon, RowContent, Touchable } from '@/components/ui';
import type { ReviewItem } from '@/domain/types';
import { useCompany } from '@/hooks/services';
import { formatDate, formatMoney, joinDetails } from '@/lib/format';
import { spacing, TOUCH_SIZE } from '@/theme';

interface ReviewSubjectRowProps {
  item: ReviewItem;
  delegateName: string;
  /** The title of an item that has no customer. */
  fallbackTitle: string;
}

/** Names the record that `item` is about, and opens its invoice, or else its tour. */
export function ReviewSubjectRow({
  item,
  delegateName,
  fallbackTitle,
}: ReviewSubjectRowProps): ReactElement {
  const navigation = useNavigation();
  const { currency } = useCompany();
  const { invoiceId, tourId, documentNumber, amount } = item;
  const hasLink = invoiceId !== null || tourId !== null;
  const content = (
    <View style={styles.content}>
      <RowContent
        title={item.customerName ?? fallbackTitle}
        subtitle={joinDetails(delegateName, formatDate(item.businessDate))}
        trailing={hasLink && <Icon name="chevron-right" />}
      />
      {documentNumber !== null && amount !== null && (
        <FigureRow label={documentNumber} value={formatMoney(amount, currency)} />
      )}
    </View>
  );

  function openSubject(): void {
    if (invoiceId !== null) navigation.navigate('OfficeInvoice', { invoiceId });
    else if (tourId !== null) navigation.navigate('TourDetail', { tourId });
  }

  return hasLink ? <Touchable onPress={openSubject}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.sm, minHeight: TOUCH_SIZE },
});
