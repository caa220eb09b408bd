import type { HourCycle, OpenPeriod } from '@barbershop/rules/records';
import { clockFrom, minutesOf } from '@barbershop/rules/time';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/src/components/common/IconButton';
import { Row } from '@/src/components/common/Row';
import { TimeField } from '@/src/components/common/TimeField';
import { periodText } from '@/src/lib/week-editing';

interface Props {
  period: OpenPeriod;
  hourCycle: HourCycle;
  onChange: (period: OpenPeriod) => void;
  onRemove?: () => void;
}

export function PeriodRow({
  period,
  hourCycle,
  onChange,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  // The API also takes 24:00, which the picker knows as 00:00.
  const close = clockFrom(minutesOf(period.close));
  return (
    <Row style={styles.row}>
      <TimeField
        label={t('shop.hours.from')}
        value={period.open}
        hourCycle={hourCycle}
        onChange={(open) => onChange({ ...period, open })}
        style={styles.half}
      />
      <TimeField
        label={t('shop.hours.until')}
        hint={close <= period.open ? t('shop.hours.nextDay') : undefined}
        value={close}
        hourCycle={hourCycle}
        onChange={(until) => onChange({ ...period, close: until })}
        style={styles.half}
      />
      {onRemove && (
        <IconButton
          icon={Trash}
          label={t('shop.hours.remove', {
            period: periodText(period, hourCycle),
          })}
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  half: { flex: 1 },
  remove: { marginTop: 29 },
});
