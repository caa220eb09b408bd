import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Chip } from '@/src/components/common/Chip';
import { Labelled } from '@/src/components/common/Labelled';
import { Row } from '@/src/components/common/Row';
import type { AbsenceValues } from '@/src/hooks/absences/useAbsenceForm';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import { bookableBarbers } from '@/src/lib/lookups';

export function WhoField({
  control,
}: {
  control: Control<AbsenceValues>;
}): ReactElement {
  const barbers = useBook(bookableBarbers);
  const {
    field: { value, onChange },
  } = useController({ control, name: 'memberId' });
  return (
    <Labelled label={t('absences.form.who')}>
      <Row wrap gap={6} role="radiogroup" aria-label={t('absences.form.who')}>
        {barbers.map(({ id, displayName }) => (
          <Chip
            key={id}
            role="radio"
            label={displayName}
            selected={value === id}
            onPress={() => onChange(id)}
          />
        ))}
        <Chip
          role="radio"
          icon={Store}
          label={t('absences.wholeShop')}
          selected={value === null}
          onPress={() => onChange(null)}
        />
      </Row>
    </Labelled>
  );
}
