import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { BarberChips } from '@/src/components/common/BarberChips';
import { Labelled } from '@/src/components/common/Labelled';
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
      <BarberChips
        label={t('absences.form.who')}
        noneLabel={t('absences.wholeShop')}
        barbers={barbers}
        value={value}
        onChange={onChange}
      />
    </Labelled>
  );
}
