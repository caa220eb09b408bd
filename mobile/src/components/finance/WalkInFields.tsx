import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { ClientSheet } from '@/src/components/clients/ClientSheet';
import { Labelled } from '@/src/components/common/Labelled';
import { PickerField } from '@/src/components/common/PickerField';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import type { ChargeValues } from '@/src/lib/charge-form';
import { bookableBarbers } from '@/src/lib/lookups';
import { BarberChips } from '@/src/components/common/BarberChips';

/** Who served whom, which a booking would have said. */
export function WalkInFields({
  control,
}: {
  control: Control<ChargeValues>;
}): ReactElement {
  const {
    field: { value: memberId, onChange: setBarber },
  } = useController({ control, name: 'memberId' });
  const {
    field: { value: clientId, onChange: setClient },
  } = useController({ control, name: 'clientId' });
  const barbers = useBook(bookableBarbers);
  const client = useBook((book) => book.clients.get(clientId ?? ''));
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      {barbers.length > 1 && (
        <Labelled label={t('finance.barber')}>
          <BarberChips
            label={t('finance.barber')}
            barbers={barbers}
            value={memberId}
            onChange={setBarber}
          />
        </Labelled>
      )}
      <PickerField
        label={t('finance.client')}
        text={client?.name ?? t('finance.charge.noClient')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ClientSheet
          title={t('finance.client')}
          noneLabel={t('finance.charge.noClient')}
          onPick={setClient}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
