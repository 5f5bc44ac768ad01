import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldMessage, SignedDecimalField } from '@/components/form';
import { formatCoordinate, parseCoordinatePair } from '@/domain/coordinateInput';
import type { Coordinates } from '@/domain/routes/distance';
import { t } from '@/lib/i18n';
import { spacing } from '@/theme';

import type { CustomerForm } from './customerFormValues';
import { LocationButton } from './LocationButton';

export function CoordinateFields({ form }: { form: CustomerForm }): ReactElement {
  const { control, setValue, trigger } = form;
  const { isSubmitted } = form.formState;
  const [latText, lngText] = useWatch({ control, name: ['lat', 'lng'] });
  const fillCoordinates = useCallback(
    ({ lat, lng }: Coordinates) => {
      setValue('lat', formatCoordinate(lat), { shouldDirty: true });
      setValue('lng', formatCoordinate(lng), { shouldDirty: true });
    },
    [setValue],
  );
  usePastedPair(latText, fillCoordinates);
  // The form revalidates only the changed field, but each coordinate's error depends on both.
  useEffect(() => {
    if (isSubmitted) void trigger(['lat', 'lng']);
  }, [latText, lngText, isSubmitted, trigger]);

  return (
    <>
      <View>
        <View style={styles.row}>
          <View style={styles.column}>
            <SignedDecimalField
              control={control}
              name="lat"
              label={t('customerForm.latitude')}

              {...form.getNextFieldProps('lng')}
            />
          </View>
          <View style={styles.column}>
            <SignedDecimalField
              control={control}
              name="lng"
              label={t('customerForm.longitude')}

              {...form.getNextFieldProps('creditLimit')}
            />
          </View>
        </View>
        <FieldMessage hint={t('customerForm.coordinatesHint')} />
      </View>
      <LocationButton onFound={fillCoordinates} />
    </>
  );
}

/**
 * Calls `onPaste` when `text` changes to a coordinate pair. Adding or removing the last character
 * is typing: splitting then would send the remaining digits of the longitude to the latitude field.
 */
function usePastedPair(text: string, onPaste: (coordinates: Coordinates) => void): void {
  const previousText = useRef(text);
  useEffect(() => {
    const isTyped =
      text.slice(0, -1) === previousText.current || text === previousText.current.slice(0, -1);
    previousText.current = text;
    const coordinates = parseCoordinatePair(text);
    if (coordinates && !isTyped) onPaste(coordinates);
  }, [text, onPaste]);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
