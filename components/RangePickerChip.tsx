import { useState, type ReactElement } from 'react';

import { Chip, DateRangePicker, OptionSheet, type ChipProps, type Option } from '@/components/ui';
import type { DateRange } from '@/domain/types';
import { t } from '@/lib/i18n';

interface RangePickerChipProps<Preset extends string> extends Omit<ChipProps, 'onPress'> {
  presetOptions: Option<Preset>[];
  calendarLabel: string;
  selection: Preset | DateRange;
  /** The dates that the calendar starts with. */
  dateRange: DateRange;
  onSelectPreset(preset: Preset): void;
  onSelectDates(dateRange: DateRange): void;
}

/** Opens a sheet of date presets, whose last option opens the calendar. */
export function RangePickerChip<Preset extends string>({
  presetOptions,
  calendarLabel,
  selection,
  dateRange,
  onSelectPreset,
  onSelectDates,
  ...chipProps
}: RangePickerChipProps<Preset>): ReactElement {
  const [openPicker, setOpenPicker] = useState<'presets' | 'calendar' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  return (
    <>
      <Chip {...chipProps} onPress={() => setOpenPicker('presets')} />
      {openPicker === 'presets' && (
        <OptionSheet<Preset | 'calendar'>
          title={t('common.datePicker.selectRange')}
          options={[...presetOptions, { value: 'calendar', label: calendarLabel }]}
          value={typeof selection === 'string' ? selection : 'calendar'}
          onChange={(value) =>
            value === 'calendar' ? setOpenPicker('calendar') : onSelectPreset(value)
          }
          onClose={closePicker}
        />
      )}
      {openPicker === 'calendar' && (
        <DateRangePicker value={dateRange} onChange={onSelectDates} onClose={closePicker} />
      )}
    </>
  );
}
