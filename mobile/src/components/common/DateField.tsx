import { formatDay } from '@barbershop/rules/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import type { LabelledProps } from './Labelled';
import { MonthCalendar, type MonthCalendarProps } from './MonthCalendar';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

export function DateField({
  value,
  today,
  onChange,
  min,
  max,
  renderMark,
  ...field
}: LabelledProps & MonthCalendarProps): ReactElement {
  const [open, setOpen] = useState(false);
  const thisYear = value?.slice(0, 4) === today.slice(0, 4);
  return (
    <>
      <PickerField
        {...field}
        icon={CalendarDays}
        text={
          value
            ? formatDay(value, thisYear ? undefined : 'd MMM yyyy')
            : undefined
        }
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={field.label} onClose={() => setOpen(false)}>
          <MonthCalendar
            {...{ value, today, min, max, renderMark }}
            onChange={(day) => {
              setOpen(false);
              onChange(day);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
