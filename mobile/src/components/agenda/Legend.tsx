import type { ReactElement } from 'react';
import { Badge } from '@/src/components/common/Badge';
import { Row } from '@/src/components/common/Row';
import { Section } from '@/src/components/common/Section';
import { Text } from '@/src/components/common/Text';
import { t } from '@/src/i18n';
import { MARK_ICONS, STANDING_ICONS, toneOf } from './marks';

const DRAWN = [
  'booked',
  'confirmed',
  'checked_in',
  'completed',
  'no_show',
  'conflict',
] as const;

export function Legend(): ReactElement {
  return (
    <Section title={t('agenda.options.key')}>
      <Row wrap gap={6}>
        {DRAWN.map((standing) => (
          <Badge
            key={standing}
            label={t(`common.status.${standing}`)}
            tone={toneOf(standing)}
            icon={STANDING_ICONS[standing]}
          />
        ))}
        <Badge label={t('agenda.mark.text')} icon={MARK_ICONS.text} />
        <Badge label={t('agenda.mark.unsynced')} icon={MARK_ICONS.unsynced} />
      </Row>
      <Text color="soft">{t('agenda.options.tip')}</Text>
    </Section>
  );
}
