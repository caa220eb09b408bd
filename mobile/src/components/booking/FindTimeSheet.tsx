import { formatDay } from '@barbershop/rules/dates';
import { LIMITS } from '@barbershop/rules/limits';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { DateField } from '@/src/components/common/DateField';
import { EmptyState } from '@/src/components/common/EmptyState';
import { OptionField } from '@/src/components/common/OptionField';
import { Row } from '@/src/components/common/Row';
import { Segmented } from '@/src/components/common/Segmented';
import { Sheet } from '@/src/components/common/Sheet';
import { Text } from '@/src/components/common/Text';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { ANY_BARBER, useFindTime } from '@/src/hooks/booking/useFindTime';
import { t } from '@/src/i18n';
import { DAY_PARTS } from '@/src/lib/booking/find-times';
import { barberOptions, hasBarberChoice } from '@/src/lib/booking/wording';
import { serviceNames } from '@/src/lib/lookups';
import type { Destination } from '@/src/lib/moves';
import { DayTimes } from './DayTimes';

interface Props {
  form: BookingForm;
  onPick: (time: Destination) => void;
  onClose: () => void;
}

export function FindTimeSheet({ form, onPick, onClose }: Props): ReactElement {
  const { book, values, plan } = form;
  const { barberId, from, part, today, days, showLater, narrow } =
    useFindTime(form);
  const length = t('booking.minutes', { count: plan.minutes });
  const count = LIMITS.searchWeeks;
  return (
    <Sheet
      tall
      title={t('booking.find.title')}
      subtitle={`${serviceNames(book, values.serviceIds)} · ${length}`}
      onClose={onClose}
      pinned={
        <>
          <Row wrap>
            {hasBarberChoice(book, values.memberId) && (
              <OptionField
                hideLabel
                label={t('booking.when.barber')}
                options={[
                  { value: ANY_BARBER, label: t('booking.find.anyBarber') },
                  ...barberOptions(book),
                ]}
                value={barberId}
                onChange={(next) => narrow({ barberId: next })}
                style={styles.half}
              />
            )}
            <DateField
              hideLabel
              label={t('booking.find.from')}
              value={from}
              today={today}
              min={today}
              onChange={(next) => narrow({ from: next })}
              style={styles.half}
            />
          </Row>
          <Segmented
            label={t('booking.find.partOfDay')}
            options={DAY_PARTS.map((value) => ({
              value,
              label: t(`booking.find.part.${value}`),
            }))}
            value={part}
            onChange={(next) => narrow({ part: next })}
          />
        </>
      }
    >
      {days.map(({ day, times }) => (
        <DayTimes
          key={day}
          day={day}
          times={times}
          rows={1}
          showBarber={barberId === ANY_BARBER}
          onPick={(time) => {
            onClose();
            onPick(time);
          }}
        />
      ))}
      {showLater ? (
        <Button
          small
          kind="secondary"
          label={t('booking.find.later')}
          onPress={showLater}
        />
      ) : days.length ? (
        <Text color="soft" center>
          {t('booking.find.end', { count, date: formatDay(from) })}
        </Text>
      ) : (
        <EmptyState
          icon={CalendarX}
          title={t('booking.find.none', { count })}
          message={t('booking.find.noneHint')}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 136 } });
