import { formatPhone } from '@barbershop/rules/phone';
import { newClient } from '@barbershop/rules/schemas/clients';
import { searchClients } from '@/src/lib/client-search';
import { device } from '@/src/services/device';

const GAP_MS = 300;

const FIRST_USES = [
  () => formatPhone('+12125550100', null),
  () => device.state.book && searchClients(device.state.book.clients, ''),
  () => newClient.safeParse({ name: '' }),
];

/** Pays for the slow first uses between taps, one at a time. Returns its own cancel. */
export function warmUp(): () => void {
  const timers = FIRST_USES.map((run, turn) =>
    setTimeout(run, (turn + 1) * GAP_MS),
  );
  return () => timers.forEach(clearTimeout);
}
