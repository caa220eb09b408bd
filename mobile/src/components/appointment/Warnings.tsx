import type { Appointment } from '@barbershop/rules/records';
import { isAwaited, showsConflict } from '@barbershop/rules/status';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import { misfitOf } from '@/src/lib/affected';
import { ConflictCard } from './ConflictCard';

/** Whatever stands in the way of the booking as it is. */
export function Warnings({
  booking,
}: {
  booking: Appointment;
}): ReactElement | null {
  const misfit = useBook((book) =>
    isAwaited(booking.status) ? misfitOf(book, booking) : null,
  );
  if (showsConflict(booking) && misfit !== 'former_barber')
    return <ConflictCard booking={booking} />;
  return (
    misfit && (
      <Banner
        wrap
        tone="warn"
        icon={TriangleAlert}
        text={t(`appointment.misfit.${misfit}`)}
      />
    )
  );
}
