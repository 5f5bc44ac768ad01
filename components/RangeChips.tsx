import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipBar, showToast } from '@/components/ui';
import { isRangeTooLong, type RangePreset, type RangeSelection } from '@/domain/reports/ranges';
import type { DateRange } from '@/domain/types';
import { getErrorCodeText } from '@/lib/errorText';
import { t } from '@/lib/i18n';
import { spacing } from '@/theme';

import { RangePickerChip } from './RangePickerChip';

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
        <RangePickerChip<RangePreset>
          label={t('reports.customRange')}
          isSelected={presets.chips.every((preset) => preset !== selection)}
          presetOptions={presets.sheet.map((value) => ({
            value,
            label: t(`reports.presets.${value}`),
          }))}
          calendarLabel={t('reports.chooseDates')}
          selection={selection}
          dateRange={dateRange}
          onSelectPreset={onChange}
          onSelectDates={selectDates}
        />
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the padding of the chips' touch targets.
  container: { marginVertical: -spacing.xs },
});
