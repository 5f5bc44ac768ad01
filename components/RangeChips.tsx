import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Chip,
  ChipBar,
  DateRangePicker,
  OptionSheet,
  showToast,
  type Option,
} from '@/components/ui';
import { isRangeTooLong, type RangePreset, type RangeSelection } from '@/domain/reports/ranges';
import type { DateRange } from '@/domain/types';
import { getErrorCodeText } from '@/lib/errorText';
import { t } from '@/lib/i18n';
import { spacing } from '@/theme';

export interface RangePresets {
  chips: RangePreset[];
  /** Offered with the calendar, in the sheet that the last chip opens. */
  sheet: RangePreset[];
}

interface RangeChipsProps {
  presets: RangePresets;
  selection: RangeSelection;
  /** The dates that `selection` covers. */
  dateRange: DateRange;
  onChange(selection: RangeSelection): void;
}

export function RangeChips({
  presets,
  selection,
  dateRange,
  onChange,
}: RangeChipsProps): ReactElement {
  const [openPicker, setOpenPicker] = useState<'presets' | 'calendar' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const sheetOptions: Option<RangePreset | 'calendar'>[] = [
    ...presets.sheet.map((value) => ({ value, label: t(`reports.presets.${value}`) })),
    { value: 'calendar', label: t('reports.chooseDates') },
  ];

  function selectDates(selectedRange: DateRange): void {
    if (isRangeTooLong(selectedRange)) {
      showToast({ tone: 'danger', title: getErrorCodeText('reportRangeTooLong') });
    } else {
      onChange(selectedRange);
    }
  }

  return (
    <View style={styles.container}>
      <ChipBar>
        {presets.chips.map((preset) => (
          <Chip
            key={preset}
            label={t(`reports.presets.${preset}`)}
            isSelected={preset === selection}
            onPress={() => onChange(preset)}
          />
        ))}
        <Chip
          label={t('reports.customRange')}
          isSelected={presets.chips.every((preset) => preset !== selection)}
          onPress={() => setOpenPicker('presets')}
        />
      </ChipBar>
      {openPicker === 'presets' && (
        <OptionSheet
          title={t('common.datePicker.selectRange')}
          options={sheetOptions}
          value={typeof selection === 'string' ? selection : 'calendar'}
          onChange={(value) => (value === 'calendar' ? setOpenPicker('calendar') : onChange(value))}
          onClose={closePicker}
        />
      )}
      {openPicker === 'calendar' && (
        <DateRangePicker value={dateRange} onChange={selectDates} onClose={closePicker} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the padding of the chips' touch targets.
  container: { marginVertical: -spacing.xs },
});
