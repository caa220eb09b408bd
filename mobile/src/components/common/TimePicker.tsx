import { formatClock } from '@barbershop/rules/dates';
import type { HourCycle } from '@barbershop/rules/records';
import { clockFrom } from '@barbershop/rules/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/src/i18n';
import { Cell } from './Cell';
import { Row } from './Row';
import { Section } from './Section';

export interface TimePickerProps {
  /** `HH:mm`. */
  value: string;
  hourCycle: HourCycle;
  onChange: (clock: string) => void;
  /** Rules out times, such as those that a clock change skips. */
  isDisabled?: (clock: string) => boolean;
}

const HOURS = Array.from({ length: 24 }, (_, n) =>
  clockFrom(n * 60).slice(0, 2),
);
const MINUTES = Array.from({ length: 12 }, (_, n) => clockFrom(n * 5).slice(3));

/** Any time in two taps, with no wheel to spin. */
export function TimePicker({
  value,
  hourCycle,
  onChange,
  isDisabled,
  onMinute = onChange,
}: TimePickerProps & { onMinute?: (clock: string) => void }): ReactElement {
  const cell = (
    text: string,
    clock: string,
    pick: (clock: string) => void,
  ): ReactElement => (
    <Cell
      key={text}
      text={text}
      selected={clock === value}
      disabled={isDisabled?.(clock)}
      onPress={() => pick(clock)}
      style={styles.column}
    />
  );
  return (
    <>
      <Section title={t('common.hour')}>
        <Row gap={0} wrap role="radiogroup" aria-label={t('common.hour')}>
          {HOURS.map((hour) =>
            cell(
              formatClock(`${hour}:00`, hourCycle).replace(':00', ''),
              hour + value.slice(2),
              onChange,
            ),
          )}
        </Row>
      </Section>
      <Section title={t('common.minute')}>
        <Row gap={0} wrap role="radiogroup" aria-label={t('common.minute')}>
          {MINUTES.map((minute) =>
            cell(`:${minute}`, value.slice(0, 3) + minute, onMinute),
          )}
        </Row>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ column: { width: '16.66%' } });
