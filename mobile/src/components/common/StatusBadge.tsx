import type { Status } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { STATUS_TONES } from '@/src/constants/theme';
import { t } from '@/src/i18n';
import { Badge } from './Badge';

export function StatusBadge({
  status,
}: {
  status: Status | 'conflict';
}): ReactElement {
  return (
    <Badge
      label={t(`common.status.${status}`)}
      tone={status === 'conflict' ? 'bad' : STATUS_TONES[status]}
    />
  );
}
