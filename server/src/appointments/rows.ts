import { LIMITS } from '@barbershop/rules/limits';
import type { Appointment } from '@barbershop/rules/records';
import { MINUTE } from '@barbershop/rules/time';
import { type AppointmentRow, type Db, flag } from '../db/tables';
import { rowsOf, type Stamp } from '../records/rows';

export const appointmentRows = rowsOf('appointments');

/** Nothing that starts this long before a range reaches into it. */
export const LONGEST_APPOINTMENT =
  LIMITS.servicesPerBooking * LIMITS.durationMin.max * MINUTE;

export const toAppointment = (
  row: Pick<AppointmentRow, 'record'>,
): Appointment => JSON.parse(row.record) as Appointment;

export const toAppointmentRow = (
  booking: Appointment,
  { rev, times = {} }: Stamp,
): AppointmentRow => ({
  shop_id: booking.shopId,
  id: booking.id,
  rev,
  client_id: booking.clientId,
  member_id: booking.memberId,
  starts_at: Date.parse(booking.start),
  ends_at: Date.parse(booking.end),
  status: booking.status,
  conflict: flag(booking.conflict),
  reminder_at: Date.parse(booking.reminderAt),
  reminder_sent: flag(booking.reminderSent),
  soon_sent: flag(booking.soonSent),
  field_times: JSON.stringify(times),
  record: JSON.stringify(booking),
});

/** A change of the server's own, which counts as nobody's edit. */
export function amendAppointment(
  { db, rev }: { db: Db; rev: number },
  row: AppointmentRow,
  changes: Partial<Appointment>,
): Promise<void> {
  const amended = toAppointmentRow(
    { ...toAppointment(row), ...changes },
    { rev },
  );
  return appointmentRows.save(db, { ...amended, field_times: row.field_times });
}
