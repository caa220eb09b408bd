import { LIMITS } from '@barbershop/rules/limits';
import type { Appointment } from '@barbershop/rules/records';
import { MINUTE } from '@barbershop/rules/time';
import { type Placeholders, prepared } from '../db/prepared';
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

/** Fields that leave an appointment where it is in its diary. */
type Amendment = Partial<
  Pick<Appointment, 'notes' | 'reminderAt' | 'reminderSent' | 'soonSent'>
>;

// Naming the other columns would rewrite every index, even with the same values.
const writeAmendment = prepared((db, $: Placeholders<AppointmentRow>) =>
  db
    .updateTable('appointments')
    .set({
      rev: $.rev,
      reminder_at: $.reminder_at,
      reminder_sent: $.reminder_sent,
      soon_sent: $.soon_sent,
      record: $.record,
    })
    .where('shop_id', '=', $.shop_id)
    .where('id', '=', $.id),
);

/** A change of the server's own, which counts as nobody's edit. */
export async function amendAppointment(
  { db, rev }: { db: Db; rev: number },
  row: AppointmentRow,
  changes: Amendment,
): Promise<void> {
  const amended = { ...toAppointment(row), ...changes };
  await writeAmendment(db, toAppointmentRow(amended, { rev }));
}
