import { formatDay, mondayOf } from '@barbershop/rules/dates';
import type { Day } from '@barbershop/rules/records';
import { addDays } from '@barbershop/rules/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { SPACE, TARGET } from '@/src/constants/theme';
import { t } from '@/src/i18n';
import { Cell } from './Cell';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export interface MonthCalendarProps {
  value: Day | null;
  /** The shop's today, never the device's. */
  today: Day;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
  /** Something small to draw under a day's number. */
  renderMark?: (day: Day) => ReactNode;
}

// Always six weeks, so that the arrows stay under the thumb.
const DAYS_SHOWN = 42;
const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

export function MonthCalendar({
  value,
  today,
  onChange,
  min,
  max,
  renderMark,
}: MonthCalendarProps): ReactElement {
  const [month, setMonth] = useState(firstOfMonth(value ?? today));
  const next = firstOfMonth(addDays(month, 31));
  const monday = mondayOf(month);
  const days = Array.from({ length: DAYS_SHOWN }, (_, n) => addDays(monday, n));
  const title = formatDay(month, 'MMMM yyyy');
  return (
    <View style={styles.calendar}>
      <Row spread>
        <IconButton
          icon={ChevronLeft}
          kind="filled"
          label={t('common.previousMonth')}
          disabled={!!min && month <= min}
          onPress={() => setMonth(firstOfMonth(addDays(month, -1)))}
        />
        <Text variant="item" aria-live="polite">
          {title}
        </Text>
        <IconButton
          icon={ChevronRight}
          kind="filled"
          label={t('common.nextMonth')}
          disabled={!!max && next > max}
          onPress={() => setMonth(next)}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {days.slice(0, 7).map((day) => (
          <Text
            key={day}
            variant="label"
            color="soft"
            center
            maxFontSizeMultiplier={1.2}
            style={styles.column}
          >
            {formatDay(day, 'EEE')}
          </Text>
        ))}
      </Row>
      <Row gap={0} wrap role="radiogroup" aria-label={title}>
        {days.map((day) =>
          day < month || day >= next ? (
            <View key={day} style={[styles.column, styles.blank]} />
          ) : (
            <Cell
              key={day}
              text={String(Number(day.slice(8)))}
              aria-label={formatDay(day, 'EEEE d MMMM yyyy')}
              selected={day === value}
              ringed={day === today}
              disabled={day < (min ?? day) || day > (max ?? day)}
              onPress={() => onChange(day)}
              style={styles.column}
            >
              {renderMark?.(day)}
            </Cell>
          ),
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: SPACE.sm },
  column: { width: '14.28%' },
  blank: { height: TARGET },
});
