import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BarberChips } from '@/src/components/common/BarberChips';
import { SPACE } from '@/src/constants/theme';
import type { Finance } from '@/src/hooks/finance/useFinance';
import { t } from '@/src/i18n';

type Props = Pick<Finance, 'barbers' | 'barber' | 'filterBy'>;

/** One line that scrolls to the screen's edges, so the list starts high. */
export function BarberFilter({
  barbers,
  barber,
  filterBy,
}: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.line}
    >
      <BarberChips
        label={t('finance.barber')}
        noneLabel={t('finance.allBarbers')}
        barbers={barbers}
        value={barber?.id ?? null}
        onChange={filterBy}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -SPACE.lg },
  line: { paddingHorizontal: SPACE.lg },
});
