import type { Appointment } from '@barbershop/rules/records';
import { stored, type Stored } from '../records/commands';
import type { InShop } from '../records/rows';
import { withdrawNotifications } from '../reminders/notifications';
import type { ShopWrite } from '../shops/session';
import { recordRemoval } from '../sync/removals';
import { appointmentRows, toAppointment, toAppointmentRow } from './rows';

export async function findAppointment(
  scope: InShop,
  id: string,
): Promise<Stored<Appointment> | undefined> {
  const row = await appointmentRows.find(scope, id);
  return row && stored(toAppointment(row), row);
}

const announced = (booking: Appointment): boolean =>
  booking.reminderSent || booking.soonSent;

/** Stores a changed appointment, and takes back what no longer holds. */
export async function saveChange(
  write: ShopWrite,
  before: Appointment,
  { record, times }: Stored<Appointment>,
): Promise<void> {
  const { db, rev } = write;
  await appointmentRows.save(db, toAppointmentRow(record, { rev, times }));
  if (record.memberId !== before.memberId) {
    await recordRemoval(write, 'appointments', before, { forOwner: false });
  }
  if (
    announced(before) &&
    (!announced(record) || record.status === 'cancelled')
  ) {
    await withdrawNotifications(write, [record.id]);
  }
}
