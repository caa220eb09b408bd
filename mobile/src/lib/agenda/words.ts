import { showsConflict } from '@barbershop/rules/status';
import type { Absence, Appointment } from '@barbershop/rules/records';
import { totalLength } from '@barbershop/rules/spans';
import { HOUR, MINUTE } from '@barbershop/rules/time';
import { t } from '@/src/i18n';
import { freeFrom, type Lane } from './plan';

/** `1h 30m` */
export function lengthInWords(length: number): string {
  const hours = Math.floor(length / HOUR);
  const minutes = Math.round((length % HOUR) / MINUTE);
  return [
    hours > 0 && t('agenda.hours', { hours }),
    minutes > 0 && t('agenda.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** A clock time without AM or PM, for where an hour label nearby supplies it. */
export const bareTime = (time: string): string => time.replace(/ [AP]M$/, '');

/** `9 AM`, or `09:00`. */
export const hourInWords = (time: string): string => time.replace(':00 ', ' ');

export const absenceName = (absence: Absence): string =>
  absence.label || t(absence.memberId ? 'agenda.timeOff' : 'agenda.closure');

export const standingOf = (
  booking: Appointment,
): Appointment['status'] | 'conflict' =>
  showsConflict(booking) ? 'conflict' : booking.status;

/** `8 bookings · 2h 15m free` */
export function laneSummary(lane: Lane, now: number): string {
  const { member, blocks, away, takesBookings } = lane;
  const free = freeFrom(lane, now);
  const count = t('agenda.bookings', { count: blocks.length });
  if (!takesBookings)
    return t(member.active ? 'agenda.notBookable' : 'agenda.left');
  if (free.length) {
    return `${count} · ${t('agenda.free', { length: lengthInWords(totalLength(free)) })}`;
  }
  if (blocks.length || lane.free.length) return count;
  return away[0] ? absenceName(away[0].absence) : t('agenda.notWorking');
}
