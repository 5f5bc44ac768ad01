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

const CHIP_PRESETS: RangePreset[] = ['last7Days', 'today', 'thisMonth'];
const SHEET_PRESETS: RangePreset[] = ['yesterday', 'lastMonth', 'thisYear', 'last12Months'];
const SHEET_OPTIONS: Option<RangePreset | 'calendar'>[] = [
  ...SHEET_PRESETS.map((value) => ({ value, label: t(`reports.presets.${value}`) })),
  { value: 'calendar', label: t('reports.chooseDates') },
];

interface RangeChipsProps {
  selection: RangeSelection;
  /** The dates that `selection` covers. */
  dateRange: DateRange;
  onChange(selection: RangeSelection): void;
}

export function RangeChips({ selection, dateRange, onChange }: RangeChipsProps): ReactElement {
  const [openPicker, setOpenPicker] = useState<'presets' | 'calendar' | null>(null);
  const closePicker = (): void => setOpenPicker(null);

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
        {CHIP_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`reports.presets.${preset}`)}
            isSelected={preset === selection}
            onPress={() => onChange(preset)}
          />
        ))}
        <Chip
          label={t('reports.customRange')}
          isSelected={CHIP_PRESETS.every((preset) => preset !== selection)}
          onPress={() => setOpenPicker('presets')}
        />
      </ChipBar>
      {openPicker === 'presets' && (
        <OptionSheet
          title={t('common.datePicker.selectRange')}
          options={SHEET_OPTIONS}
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
