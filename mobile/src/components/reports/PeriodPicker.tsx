import { PERIODS } from '@barbershop/rules/reports';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/src/components/common/IconButton';
import { Row } from '@/src/components/common/Row';
import { Segmented } from '@/src/components/common/Segmented';
import { Tap } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import type { PeriodChoice } from '@/src/hooks/reports/useReportPeriod';
import { t } from '@/src/i18n';
import { periodTitle } from '@/src/lib/report-view';

export function PeriodPicker({
  period,
  first,
  isCurrent,
  choosePeriod,
  step,
  backToNow,
}: PeriodChoice): ReactElement {
  const unit = t(`reports.period.${period}`).toLowerCase();
  const title = (
    <>
      <Text variant="item" center>
        {periodTitle(period, first)}
      </Text>
      <Text variant="small" color="soft" style={!isCurrent && styles.link}>
        {t(`reports.${isCurrent ? 'current' : 'backTo'}.${period}`)}
      </Text>
    </>
  );
  return (
    <View style={styles.picker}>
      <Segmented
        tabs
        label={t('reports.periods')}
        options={PERIODS.map((value) => ({
          value,
          label: t(`reports.period.${value}`),
        }))}
        value={period}
        onChange={choosePeriod}
      />
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('reports.previous', { period: unit })}
          onPress={() => step(-1)}
        />
        {isCurrent ? (
          <View style={styles.title}>{title}</View>
        ) : (
          <Tap onPress={backToNow} style={styles.title}>
            {title}
          </Tap>
        )}
        <IconButton
          icon={ChevronRight}
          label={t('reports.next', { period: unit })}
          disabled={isCurrent}
          onPress={() => step(1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  title: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
