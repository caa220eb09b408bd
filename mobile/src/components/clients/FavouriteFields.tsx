import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Chip } from '@/src/components/common/Chip';
import { Labelled } from '@/src/components/common/Labelled';
import { Row } from '@/src/components/common/Row';
import { BarberChips } from '@/src/components/common/BarberChips';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import type { ClientValues } from '@/src/lib/client-form';
import { servicesOnOffer, teamOf } from '@/src/lib/lookups';

/** A favourite that has left or been archived is still listed, so it can be cleared. */
export function FavouriteFields({
  control,
}: {
  control: Control<ClientValues>;
}): ReactElement {
  const {
    field: { value: memberId, onChange: setBarber },
  } = useController({ control, name: 'favouriteMemberId' });
  const {
    field: { value: serviceIds, onChange: setServices },
    fieldState: { error },
  } = useController({ control, name: 'favouriteServiceIds' });
  const members = useBook((book) => book.members);
  const all = useBook((book) => book.services);
  const barbers = new Set([
    ...teamOf(members).filter((member) => member.bookable),
    ...[memberId].flatMap((id) => members.get(id ?? '') ?? []),
  ]);
  const services = new Set([
    ...servicesOnOffer(all),
    ...serviceIds.flatMap((id) => all.get(id) ?? []),
  ]);

  return (
    <>
      <Labelled label={t('clients.form.favouriteBarber')}>
        <BarberChips
          label={t('clients.form.favouriteBarber')}
          noneLabel={t('clients.form.anyBarber')}
          barbers={[...barbers]}
          value={memberId}
          onChange={setBarber}
        />
      </Labelled>
      {services.size > 0 && (
        <Labelled
          label={t('clients.form.favouriteServices')}
          error={error?.message}
        >
          <Row wrap>
            {[...services].map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                selected={serviceIds.includes(id)}
                onPress={() =>
                  setServices(
                    serviceIds.includes(id)
                      ? serviceIds.filter((other) => other !== id)
                      : [...serviceIds, id],
                  )
                }
              />
            ))}
          </Row>
        </Labelled>
      )}
    </>
  );
}
