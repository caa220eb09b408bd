import type { Appointment } from '@barbershop/rules/records';
import { refusedWith } from '@barbershop/sync/session';
import { useServerRead } from '@/src/hooks/useServerRead';
import { device } from '@/src/services/device';

interface LookUp {
  state: 'loading' | 'offline' | 'unknown';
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

/** Asks the server for an appointment that is older or newer than the cache. */
export function useLookUp(id: string): LookUp {
  // The id comes from a link, and goes into a path.
  const wellFormed = /^[\da-f-]{36}$/i.test(id);
  const { isFetching, isError, refetch } = useServerRead({
    queryKey: ['appointment', id],
    queryFn: () => fetchIntoBook(id),
    enabled: wellFormed,
  });
  const settled = isError ? 'offline' : 'unknown';
  return {
    state: isFetching ? 'loading' : settled,
    retry: () => void refetch(),
  };
}
