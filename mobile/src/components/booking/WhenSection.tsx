import { clockOf, dayOf, instantFrom, instantOf } from '@barbershop/rules/time';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import History from 'lucide-react-native/icons/history';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { DateField } from '@/src/components/common/DateField';
import { OptionField } from '@/src/components/common/OptionField';
import { Row } from '@/src/components/common/Row';
import { Section } from '@/src/components/common/Section';
import { TimeField } from '@/src/components/common/TimeField';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { useNow } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import { atTime } from '@/src/lib/booking/values';
import { barberOptions, hasBarberChoice } from '@/src/lib/booking/wording';
import type { Destination } from '@/src/lib/moves';
import { FindTimeSheet } from './FindTimeSheet';

export function WhenSection({ form }: { form: BookingForm }): ReactElement {
  const { book, values, plan } = form;
  const { memberId, start } = values;
  const { timeZone: zone, hourCycle } = book.shop;
  const now = useNow();
  const [finding, setFinding] = useState(false);
  const [day, clock] = [dayOf(start, zone), clockOf(start, zone)];
  const move = (to: Partial<Destination>): void =>
    form.set(atTime({ memberId, start, ...to }));

  return (
    <Section title={t('booking.when.title')}>
      <Row wrap>
        <DateField
          hideLabel
          label={t('booking.when.date')}
          value={day}
          today={dayOf(now, zone)}
          onChange={(next) => move({ start: instantFrom(next, clock, zone) })}
          style={styles.half}
        />
        <TimeField
          hideLabel
          label={t('booking.when.time')}
          value={clock}
          hourCycle={hourCycle}
          isDisabled={(next) => instantOf(day, next, zone) === null}
          onChange={(next) => move({ start: instantFrom(day, next, zone) })}
          style={styles.half}
        />
      </Row>
      <Row wrap style={styles.stretched}>
        {hasBarberChoice(book, memberId) && (
          <OptionField
            hideLabel
            label={t('booking.when.barber')}
            options={barberOptions(book)}
            value={memberId}
            onChange={(next) => move({ memberId: next })}
            style={styles.half}
          />
        )}
        <Button
          small
          kind="secondary"
          icon={CalendarSearch}
          label={t('booking.find.title')}
          disabled={plan.minutes === 0}
          onPress={() => {
            Keyboard.dismiss();
            setFinding(true);
          }}
          style={[styles.half, styles.find]}
        />
      </Row>
      {plan.asksForSlot && start < now && (
        <Banner wrap tone="warn" icon={History} text={t('booking.when.past')} />
      )}
      {plan.first.overridden && (
        <Banner
          wrap
          tone="warn"
          icon={TriangleAlert}
          text={t('booking.when.overridden')}
        />
      )}
      {finding && (
        <FindTimeSheet
          form={form}
          onPick={move}
          onClose={() => setFinding(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  stretched: { alignItems: 'stretch' },
  half: { flexGrow: 1, flexBasis: 136 },
  find: { paddingHorizontal: 0 },
});
