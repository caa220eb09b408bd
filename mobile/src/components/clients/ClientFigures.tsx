import { attendance } from '@barbershop/rules/clients';
import type { Client } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/src/components/common/Badge';
import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { Figure } from '@/src/components/common/Figure';
import { View } from '@/src/components/host/View';
import { SPACE, STATUS_TONES } from '@/src/constants/theme';
import { useIsOwner } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import { oneDecimal, percent } from '@/src/lib/figures';

const COUNTS = [
  ['completed', STATUS_TONES.completed],
  ['noShow', 'warn'],
  ['cancelled', STATUS_TONES.cancelled],
] as const;

export function ClientFigures({
  client: { figures },
}: {
  client: Client;
}): ReactElement {
  const format = useFormat();
  const spent = useIsOwner() ? 'spent' : 'spentWithMe';
  const label = t('clients.detail.attendance');
  const rate = percent(attendance(figures));
  return (
    <View style={styles.figures}>
      <Row wrap>
        <Figure
          label={t(`clients.detail.${spent}`)}
          value={format.money(figures.totalSpent)}
        />
        <Figure
          label={t('clients.detail.rating')}
          value={oneDecimal(figures.averageRating)}
        />
      </Row>
      <Card role="group" aria-label={`${label}, ${rate}`}>
        <Row spread>
          <Text variant="smallStrong" color="soft">
            {label}
          </Text>
          <Text variant="heading" tabular>
            {rate}
          </Text>
        </Row>
        <Row wrap>
          {COUNTS.map(([kind, tone]) => (
            <Badge
              key={kind}
              tone={figures[kind] ? tone : 'neutral'}
              label={t(`clients.detail.counts.${kind}`, {
                count: figures[kind],
              })}
            />
          ))}
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ figures: { gap: SPACE.sm } });
