import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { TextField, type FieldProps } from '@/components/form';
import { Notice, playSuccessHaptic, Sheet } from '@/components/ui';
import { normalizeBarcode } from '@/domain/barcodes';
import { t } from '@/lib/i18n';
import { radius, TOUCH_SIZE, useColors } from '@/theme';

import { BarcodeScanner } from './BarcodeScanner';

/** A form field that the keyboard, a keyboard-wedge scanner or the camera fills. */
export function BarcodeField<Values extends FieldValues>(
  props: FieldProps<Values> & { label: string },
): ReactElement {
  const colors = useColors();
  const { field } = useController({ control: props.control, name: props.name });
  const [isScannerOpen, setIsScannerOpen] = useState(false);

  function acceptCode(code: string): void {
    field.onChange(normalizeBarcode(code));
    playSuccessHaptic();
    setIsScannerOpen(false);
  }

  return (
    <>
      <TextField
        {...props}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        // A keyboard-wedge scanner then replaces the old code instead of appending to it.
        selectTextOnFocus
        right={
          <TextInput.Icon
            icon="maximize"
            size={20}
            color={colors.accent}
            accessibilityLabel={t('scanner.scanBarcode')}
            onPress={() => setIsScannerOpen(true)}
            forceTextInputFocus={false}
            style={styles.scanButton}
          />
        }
      />
      {isScannerOpen && (
        <Sheet title={t('scanner.scanBarcode')} onClose={() => setIsScannerOpen(false)}>
          <BarcodeScanner onScan={acceptCode}>
            <Notice tone="accent" title={t('scanner.aim')} />
          </BarcodeScanner>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scanButton: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: radius.round },
});
