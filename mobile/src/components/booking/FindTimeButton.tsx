import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState, type ReactElement } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { IconButton } from '@/src/components/common/IconButton';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { t } from '@/src/i18n';
import { atTime } from '@/src/lib/booking/values';
import { FindTimeSheet } from './FindTimeSheet';

interface Props {
  form: BookingForm;
  iconOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FindTimeButton({ form, iconOnly, style }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const button = {
    icon: CalendarSearch,
    label: t('booking.find.title'),
    disabled: form.plan.minutes === 0,
    style,
    onPress: () => {
      Keyboard.dismiss();
      setOpen(true);
    },
  };
  return (
    <>
      {iconOnly ? (
        <IconButton {...button} />
      ) : (
        <Button small kind="secondary" {...button} />
      )}
      {open && (
        <FindTimeSheet
          form={form}
          onPick={(time) => form.set(atTime(time))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
