import type { Appointment } from '@barbershop/rules/records';
import { owedText } from '@barbershop/rules/texts';
import { useShallow } from 'zustand/react/shallow';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { useNow } from '@/src/hooks/useNow';
import type { Placed } from '@/src/lib/agenda/plan';
import type { Format } from '@/src/lib/format';
import { clientName } from '@/src/lib/lookups';
import { useDevice } from '@/src/store/useDevice';

/** Each is plain or keeps its identity, so that an unchanged block is not rendered again. */
export interface BlockFacts {
  booking: Appointment;
  client: string;
  format: Format;
  textOwed: boolean;
  unsynced: boolean;
}

export type FactsOf = (booking: Appointment) => Omit<BlockFacts, 'unsynced'>;

export function useBlockFacts(): FactsOf {
  const clients = useBook((book) => book.clients);
  const format = useFormat();
  const now = useNow();
  return (booking) => ({
    booking,
    client: clientName({ clients }, booking.clientId),
    format,
    textOwed: owedText(booking, now) !== null,
  });
}

/** The ids of these bookings that have pending changes. Other lanes' changes render nothing. */
export const useUnsynced = (blocks: Placed[]): string[] =>
  useDevice(
    useShallow(({ unsynced }) =>
      blocks.map(({ booking }) => booking.id).filter((id) => unsynced.has(id)),
    ),
  );
