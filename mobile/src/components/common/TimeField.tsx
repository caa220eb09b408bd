import { formatClock } from '@barbershop/rules/dates';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { t } from '@/src/i18n';
import { Button } from './Button';
import type { LabelledProps } from './Labelled';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';
import { TimePicker, type TimePickerProps } from './TimePicker';

export function TimeField({
  value,
  hourCycle,
  onChange,
  isDisabled,
  ...field
}: LabelledProps & TimePickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const text = formatClock(value, hourCycle);
  return (
    <>
      <PickerField
        {...field}
        icon={Clock}
        text={text}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={field.label}
          subtitle={text}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <TimePicker
            {...{ value, hourCycle, onChange, isDisabled }}
            onMinute={(clock) => {
              close();
              onChange(clock);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
