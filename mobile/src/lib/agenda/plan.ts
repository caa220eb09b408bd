/** What a day holds for each barber, in time and free of pixels. */
import { holdsSlot } from '@barbershop/rules/availability';
import { workingSpans } from '@barbershop/rules/hours';
import type {
  Absence,
  Appointment,
  Day,
  Member,
  Shop,
} from '@barbershop/rules/records';
import { intersectSpans, subtractSpans } from '@barbershop/rules/spans';
import {
  MINUTE,
  daySpan,
  overlaps,
  spanOf,
  type Span,
} from '@barbershop/rules/time';
import { STEP } from './snap';
import { stack, type Stacked } from './stack';
import { usualPeriods, windowOf } from './window';

export interface Placed extends Span, Stacked {
  booking: Appointment;
}

export interface Away extends Span {
  absence: Absence;
}

export interface Shade extends Span {
  kind: 'closed' | 'off' | 'break';
}

export interface Lane {
  member: Member;
  /** False for a former barber, or an owner who does not cut hair. */
  takesBookings: boolean;
  blocks: Placed[];
  away: Away[];
  shades: Shade[];
  free: Span[];
  /** Outside working hours and otherwise empty: only the owner books here. */
  overtime: Span[];
}

export interface DayPlan {
  day: Day;
  window: Span;
  /** The first booking of the working day, or else its opening. */
  begins: number;
  lanes: Lane[];
  cancelled: Appointment[];
}

export interface DaySource {
  shop: Shop;
  members: ReadonlyMap<string, Member>;
  /** Those who get a row on every day. */
  barbers: Member[];
  /** Keeps to this member's row. */
  onlyId?: string | null;
  /** In time order. Both lists may reach beyond the day. */
  bookings: Appointment[];
  absences: Absence[];
}

function shadesOf(window: Span, open: Span[], working: Span[]): Shade[] {
  const isBreak = ({ start, end }: Span): boolean =>
    working.some((span) => span.end === start) &&
    working.some((span) => span.start === end);
  return [
    ...subtractSpans([window], open).map((span): Shade => ({
      ...span,
      kind: 'closed',
    })),
    ...subtractSpans(open, working).map((span): Shade => ({
      ...span,
      kind: isBreak(span) ? 'break' : 'off',
    })),
  ];
}

/** Where absences overlap, the barber's own is the one drawn. */
function awayOf(window: Span, member: Member, absences: Absence[]): Away[] {
  const away: Away[] = [];
  for (const absence of [
    ...absences.filter(({ memberId }) => memberId === member.id),
    ...absences.filter(({ memberId }) => memberId === null),
  ]) {
    const shown = subtractSpans(
      intersectSpans([window], [spanOf(absence)]),
      away,
    );
    away.push(...shown.map((span) => ({ ...span, absence })));
  }
  return away;
}

type Timed = Omit<Placed, keyof Stacked>;

function laneOf(
  source: DaySource,
  member: Member,
  window: Span,
  open: Span[],
  timed: Timed[],
): Lane {
  const own = timed.filter(({ booking }) => booking.memberId === member.id);
  const holding = own.filter(({ booking }) => holdsSlot(booking));
  const clashing = own.filter(({ booking }) => !holdsSlot(booking));
  const working = member.workingHours
    ? workingSpans(source.shop, member, window)
    : open;
  const away = awayOf(window, member, source.absences);
  const takesBookings = source.barbers.some(({ id }) => id === member.id);
  const empty = takesBookings
    ? subtractSpans([window], [...holding, ...away])
    : [];
  return {
    member,
    takesBookings,
    blocks: stack([...holding, ...clashing]),
    away,
    shades: shadesOf(window, open, takesBookings ? working : []),
    free: intersectSpans(empty, working),
    overtime: subtractSpans(empty, working),
  };
}

export function planDay(source: DaySource, day: Day): DayPlan {
  const { shop, barbers, onlyId } = source;
  const all = source.bookings
    .filter(({ memberId }) => !onlyId || memberId === onlyId)
    .map((booking) => ({ ...spanOf(booking), booking }));
  const whole = daySpan(day, shop.timeZone);
  const live = all.filter(
    ({ booking, end }) => booking.status !== 'cancelled' && end > whole.start,
  );
  const window = windowOf(shop, day, live);
  const drawn = live.filter((span) => overlaps(span, window));
  const ids = onlyId
    ? [onlyId]
    : new Set([
        ...barbers.map(({ id }) => id),
        ...drawn.map(({ booking }) => booking.memberId),
      ]);
  const open = workingSpans(shop, null, window);
  const opens = Math.min(...usualPeriods(shop, day).map(({ start }) => start));
  const page = { start: whole.start, end: Math.max(whole.end, window.end) };
  return {
    day,
    window,
    begins: (drawn.find(({ end }) => end > opens) ?? drawn[0])?.start ?? opens,
    lanes: [...ids]
      .flatMap((id) => source.members.get(id) ?? [])
      .map((member) => laneOf(source, member, window, open, drawn)),
    cancelled: all
      .filter(
        (span) => span.booking.status === 'cancelled' && overlaps(span, page),
      )
      .map(({ booking }) => booking),
  };
}

/** The gaps that can still be sold, from the next five minutes on. */
export const freeFrom = (lane: Lane, now: number): Span[] =>
  intersectSpans(lane.free, [
    { start: Math.ceil(now / STEP) * STEP, end: Infinity },
  ]);

/** Where a view of `at` starts: a little earlier, and with whoever is then in a chair. */
export function leadInto(plan: DayPlan, at: number): number {
  const underWay = plan.lanes
    .flatMap((lane) => lane.blocks)
    .filter(({ start, end }) => end > at && start > at - 55 * MINUTE);
  return Math.min(at - 25 * MINUTE, ...underWay.map(({ start }) => start));
}

export const countOf = (plan: DayPlan): number =>
  plan.lanes.reduce((sum, lane) => sum + lane.blocks.length, 0);
