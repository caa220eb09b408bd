import type { Appointment } from '@barbershop/rules/records';
import { refusedWith } from '@barbershop/sync/session';
import { useBook } from '@/src/hooks/useBook';
import { useServerRead } from '@/src/hooks/useServerRead';
import { device } from '@/src/services/device';

export type Missing = 'loading' | 'offline' | 'unknown';

interface Found {
  booking: Appointment | undefined;
  /** Why there is no booking, while there is none. */
  missing: Missing;
  retry: () => void;
}

async function fetchIntoBook(id: string): Promise<boolean> {
  const { engine } = device;
  try {
    const booking = await device.request<Appointment>({
      method: 'GET',
      path: `/appointments/${id}`,
    });
    engine?.remember({ appointments: [booking] });
    return true;
  } catch (error) {
    if (refusedWith(error, 404) || refusedWith(error, 400)) return false;
    throw error;
  }
}

/** From the book, or from the server when it is older or newer than the cache. */
export function useAppointment(id: string): Found {
  const booking = useBook((book) => book.appointments.get(id));
  // The id comes from a link, and goes into a path.
  const wellFormed = /^[\da-f-]{36}$/i.test(id);
  const { isFetching, isError, refetch } = useServerRead({
    queryKey: ['appointment', id],
    queryFn: () => fetchIntoBook(id),
    enabled: !booking && wellFormed,
  });
  const settled = isError ? 'offline' : 'unknown';
  return {
    booking,
    missing: isFetching ? 'loading' : settled,
    retry: () => void refetch(),
  };
}
