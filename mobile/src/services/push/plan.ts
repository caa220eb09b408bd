/** Decides which alerts to show now and which to leave with the system. */
import { notificationTitle } from '@barbershop/rules/messages';
import type { Appointment, NotificationKind } from '@barbershop/rules/records';
import type { Book } from '@barbershop/sync/book';
import { formatFor } from '@/src/lib/format';
import { byStart, clientName, serviceNames } from '@/src/lib/lookups';
import { alertId, alertTime, remindable } from '@/src/lib/reminders';
import type { Alert, TimedAlert } from './gateway';

const KINDS = ['reminder', 'soon'] as const;

/** A morning's backlog would be a burst of chimes; "Reminders due" has the rest. */
const AT_ONCE = 3;

interface Moment {
  id: string;
  kind: NotificationKind;
  booking: Appointment;
  at: number;
}

export interface Situation {
  /** The server's time, and how far the device's clock is ahead of it. */
  now: number;
  skew: number;
  /** The alerts that the barber has had, or has no more use for. */
  seen: ReadonlySet<string>;
  /** The alerts that the system holds and has not fired. */
  waiting: ReadonlySet<string>;
  capacity: number;
}

export interface Plan {
  /** The most urgent comes last, so that it ends up on top. */
  show: Alert[];
  /** The ids of all that fell due, shown or not. */
  due: string[];
  schedule: TimedAlert[];
}

function alertFor(book: Book, { id, kind, booking }: Moment): Alert {
  const client = clientName(book, booking.clientId);
  const day = formatFor(book.shop).date(booking.start);
  return {
    id,
    kind,
    appointmentId: booking.id,
    title: notificationTitle(
      kind,
      client,
      Date.parse(booking.start),
      book.shop,
    ),
    body: `${day} · ${serviceNames(book, booking.serviceIds)}`,
  };
}

export function planAlerts(book: Book, situation: Situation): Plan {
  const { now, skew, seen, waiting, capacity } = situation;
  const fromServer = new Set<string>();
  for (const { appointmentId, kind, start } of book.notifications.values()) {
    const booking = book.appointments.get(appointmentId);
    if (booking?.start === start) fromServer.add(alertId(booking, kind));
  }

  const due: Moment[] = [];
  const later: Moment[] = [];
  for (const booking of remindable(book, now)) {
    if (booking.memberId !== book.me.id) continue;
    for (const kind of KINDS) {
      const id = alertId(booking, kind);
      if (seen.has(id)) continue;
      const moment = { id, kind, booking, at: alertTime(book, booking, kind) };
      // Android may hold an alarm well past its time.
      const overdue = moment.at <= now && waiting.has(id);
      if (fromServer.has(id) || overdue) due.push(moment);
      else if (moment.at > now) later.push(moment);
    }
  }

  due.sort((a, b) => byStart(a.booking, b.booking) || b.at - a.at);
  later.sort((a, b) => a.at - b.at);
  return {
    due: due.map(({ id }) => id),
    show: due
      .slice(0, AT_ONCE)
      .map((moment) => alertFor(book, moment))
      .reverse(),
    schedule: later
      .slice(0, capacity)
      .map((moment) => ({ ...alertFor(book, moment), at: moment.at + skew })),
  };
}
