import type { Weekday } from '@barbershop/rules/records';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { Tap } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { SPACE, TARGET } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { periodText, WEEK, weekdayName } from '@/src/lib/week-editing';
import type { HoursProps } from './DayHoursSheet';

interface Props extends Omit<HoursProps, 'onChange'> {
  onPick?: (weekday: Weekday) => void;
}

export function WeekTable({
  value,
  hourCycle,
  barber,
  onPick,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card flush>
      {WEEK.map((weekday) => {
        const times = (value[weekday] ?? [])
          .map((period) => periodText(period, hourCycle))
          .join('\n');
        const line = (
          <Row key={weekday} style={styles.line}>
            <Text variant="strong">{weekdayName(weekday)}</Text>
            <Text color={times ? 'ink' : 'soft'} style={styles.times}>
              {times || t(barber ? 'shop.hours.off' : 'shop.hours.closed')}
            </Text>
            {onPick && <ChevronRight size={18} color={colors.outline} />}
          </Row>
        );
        return onPick ? (
          <Tap key={weekday} onPress={() => onPick(weekday)}>
            {line}
          </Tap>
        ) : (
          line
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TARGET,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  times: { flex: 1, textAlign: 'right' },
});
