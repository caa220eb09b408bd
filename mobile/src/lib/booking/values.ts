/** What New, Edit, Reschedule and Book again hold: one form with four faces. */
import type { Rhythm } from '@barbershop/rules/series';
import type { Destination } from '@/src/lib/moves';

/** What to do about a later visit whose date is taken. */
export type Remedy = 'skip' | 'anyway' | Destination;

export interface BookingValues extends Destination, Rhythm {
  /** The booking being changed, or the new one's id: a second Save repeats it. */
  id: string;
  clientId: string | null;
  /** `clientId` is then the id that the client typed here will get. */
  newClient: boolean;
  name: string;
  phone: string;
  serviceIds: string[];
  /** Choosing a client no longer replaces the services. */
  servicesChosen: boolean;
  notes: string;
  overrideHours: boolean;
  /** Book again's interval; null once a time is picked by hand. */
  weeksAhead: number | null;
  /** A new booking repeats; a move takes the following visits along. */
  series: boolean;
  /** By the visit's place in the series. */
  remedies: { index: number; remedy: Remedy }[];
}

export interface FormRoute {
  pathname: '/book' | '/reschedule' | '/book-again';
  params: Record<string, string | undefined>;
}

export interface Opening {
  /** `move` asks for the slot even at the same time, which retries a conflict. */
  mode: 'new' | 'edit' | 'move';
  /** As the form first opened. An edit sends only what differs from these. */
  initial: BookingValues;
}

/** Choices made for one time say nothing about another. */
export const atTime = ({
  memberId,
  start,
}: Destination): Partial<BookingValues> => ({
  memberId,
  start,
  overrideHours: false,
  weeksAhead: null,
  remedies: [],
});
