import { clockOf, dayOf, instantFrom, instantOf } from '@barbershop/rules/time';
import History from 'lucide-react-native/icons/history';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/src/components/common/Banner';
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
import { FindTimeButton } from './FindTimeButton';

export function WhenSection({ form }: { form: BookingForm }): ReactElement {
  const { book, values, plan } = form;
  const { memberId, start } = values;
  const { timeZone: zone, hourCycle } = book.shop;
  const now = useNow();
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
        <FindTimeButton form={form} style={[styles.half, styles.find]} />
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
    </Section>
  );
}

const styles = StyleSheet.create({
  stretched: { alignItems: 'stretch' },
  half: { flexGrow: 1, flexBasis: 136 },
  find: { paddingHorizontal: 0 },
});
