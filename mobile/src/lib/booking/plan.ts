/** The visits that the form would save, each checked against the book. */
import { minutesLong, sameIds } from '@barbershop/rules/appointments';
import {
  holdsSlot,
  slotProblem,
  type SlotCode,
} from '@barbershop/rules/availability';
import type { Appointment } from '@barbershop/rules/records';
import {
  clash,
  followMove,
  followingVisits,
  seriesStarts,
  type Place,
} from '@barbershop/rules/series';
import { MINUTE, spanOf } from '@barbershop/rules/time';
import { diaryOf, rowsWithin, type Book } from '@barbershop/sync/book';
import { minutesOfServices } from './suggestions';
import type { BookingValues, Opening, Remedy } from './values';

interface Wanted extends Place {
  /** For a booking that exists: which, and where it is now. */
  id?: string;
  from?: Place;
}

export interface Visit extends Wanted {
  index: number;
  remedy?: Remedy;
  /** What stops it from being saved. */
  problem: SlotCode | null;
  /** Outside hours or in an absence, with the owner's leave. */
  overridden: boolean;
}

export interface Plan {
  first: Visit;
  later: Visit[];
  minutes: number;
  /** False for an edit that leaves the booking where it is. */
  asksForSlot: boolean;
  /** The client would need to be told: it is new, or moved, or someone else's now. */
  needsText: boolean;
}

const placed = (memberId: string, start: number, minutes: number): Place => ({
  memberId,
  start,
  end: start + minutes * MINUTE,
});

const existing = (booking: Appointment): Pick<Wanted, 'id' | 'from'> => ({
  id: booking.id,
  from: { memberId: booking.memberId, ...spanOf(booking) },
});

function laterVisits(
  book: Book,
  values: BookingValues,
  minutes: number,
  booking?: Appointment,
): Wanted[] {
  if (!values.series) return [];
  const zone = book.shop.timeZone;
  if (!booking) {
    return seriesStarts(values.start, values, zone)
      .slice(1)
      .map((start) => placed(values.memberId, start, minutes));
  }
  const move = { from: Date.parse(booking.start), to: values.start };
  return followingVisits(book.appointments.values(), booking).map((visit) => ({
    ...existing(visit),
    ...placed(
      values.memberId,
      followMove(Date.parse(visit.start), move, zone),
      minutesLong(visit),
    ),
  }));
}

/** Visits that move leave their places free, and earlier ones fill theirs. */
function problemOf(book: Book, visit: Visit, saved: Visit[]): SlotCode | null {
  const member = book.members.get(visit.memberId);
  if (!member || visit.remedy === 'skip') return null;
  if (saved.some((other) => other.index < visit.index && clash(other, visit)))
    return 'overlap';
  const diary = diaryOf(book, member, visit);
  const appointments = diary.appointments.filter(
    ({ id }) => !saved.some((other) => other.id === id),
  );
  return slotProblem({ ...diary, appointments }, visit);
}

function withRemedy(wanted: Wanted, index: number, remedy?: Remedy): Visit {
  const minutes = (wanted.end - wanted.start) / MINUTE;
  return {
    ...wanted,
    ...(typeof remedy === 'object' &&
      placed(remedy.memberId, remedy.start, minutes)),
    index,
    remedy,
    problem: null,
    overridden: false,
  };
}

export const isMoved = (values: BookingValues, { initial }: Opening): boolean =>
  values.start !== initial.start || values.memberId !== initial.memberId;

export function planOf(
  book: Book,
  values: BookingValues,
  opening: Opening,
): Plan {
  const { mode, initial } = opening;
  const booking = mode === 'new' ? undefined : book.appointments.get(values.id);
  const minutes =
    booking && sameIds(values.serviceIds, initial.serviceIds)
      ? minutesLong(booking)
      : minutesOfServices(book, values.serviceIds);
  const first = withRemedy(
    {
      ...(booking && existing(booking)),
      ...placed(values.memberId, values.start, minutes),
    },
    0,
  );
  const later = laterVisits(book, values, minutes, booking).map((wanted, n) =>
    withRemedy(
      wanted,
      n + 1,
      values.remedies.find(({ index }) => index === n + 1)?.remedy,
    ),
  );
  const saved = [first, ...later].filter(({ remedy }) => remedy !== 'skip');

  const moved = !booking || isMoved(values, opening);
  const retried = mode === 'move' && booking?.conflict === true;
  const asksForSlot = moved || retried || minutes !== minutesLong(booking);
  const firstProblem =
    asksForSlot && minutes > 0 ? problemOf(book, first, saved) : null;
  const judge = (visit: Visit, problem: SlotCode | null): Visit => {
    // Leave for an hour after closing holds for the whole series; for a holiday it does not.
    const inherits =
      visit === first ||
      (problem === 'outside_hours' && firstProblem === 'outside_hours');
    const overridden =
      problem !== null &&
      problem !== 'overlap' &&
      (visit.remedy === 'anyway' || (values.overrideHours && inherits));
    return { ...visit, overridden, problem: overridden ? null : problem };
  };
  return {
    first: judge(first, firstProblem),
    later: later.map((visit) => judge(visit, problemOf(book, visit, saved))),
    minutes,
    asksForSlot,
    needsText:
      (moved || retried || values.clientId !== initial.clientId) &&
      booking?.status !== 'checked_in',
  };
}

/** The client's booking with another barber at the same time. It warns, and stops nothing. */
export const bookedElsewhere = (
  book: Book,
  clientId: string | null,
  visit: Visit,
): Appointment | undefined =>
  rowsWithin(book.appointments, visit).find(
    (other) =>
      other.clientId === clientId &&
      other.id !== visit.id &&
      other.memberId !== visit.memberId &&
      holdsSlot(other),
  );
