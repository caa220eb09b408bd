import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard } from '@/src/components/common/HeroCard';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import type { Finance } from '@/src/hooks/finance/useFinance';
import { useIsOwner } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';

type Props = Pick<Finance, 'barber' | 'total' | 'count' | 'byMethod'>;

export function IncomeCard({
  barber,
  total,
  count,
  byMethod,
}: Props): ReactElement {
  const format = useFormat();
  const whose = useIsOwner() ? 'finance.income' : 'finance.myIncome';
  return (
    <HeroCard
      testID="income"
      label={
        barber
          ? t('finance.barberIncome', { name: barber.displayName })
          : t(whose)
      }
      value={format.money(total)}
      detail={count ? t('finance.payments', { count }) : undefined}
    >
      {count > 0 && (
        <Row wrap gap={SPACE.md} style={styles.split}>
          {byMethod.map((part) => (
            <View key={part.method} accessible style={styles.part}>
              <Text variant="small" color="onHeroSoft">
                {t(`finance.method.${part.method}`)}
              </Text>
              <Text variant="item" color="onHero" tabular>
                {format.money(part.total)}
              </Text>
            </View>
          ))}
        </Row>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  split: { paddingTop: SPACE.md },
  part: { flexGrow: 1, flexBasis: '45%' },
});
