import type { ReactElement } from 'react';
import { Row } from '@/src/components/common/Row';
import type { StepControls } from '@/src/hooks/appointment/useSteps';
import { t } from '@/src/i18n';
import { StepTile } from './StepTile';

const COLUMNS = 3;

export function StepGrid({
  others,
  take,
}: Pick<StepControls, 'others' | 'take'>): ReactElement | null {
  if (!others.length) return null;
  return (
    <Row wrap role="group" aria-label={t('appointment.actions')}>
      {others.map((offer, index) => (
        <StepTile
          key={offer.step}
          {...offer}
          slim={index === others.length - 1 && index % COLUMNS === 0}
          onPress={() => take(offer.step)}
        />
      ))}
    </Row>
  );
}
