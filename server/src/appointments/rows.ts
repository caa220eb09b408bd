import { LIMITS } from '@barbershop/rules/limits';
import type { Appointment } from '@barbershop/rules/records';
import { iso, MINUTE } from '@barbershop/rules/time';
import { type AppointmentRow, flag } from '../db/tables';
import {
  editColumns,
  isoOrNull,
  msOrNull,
  rowsOf,
  type Stamp,
} from '../records/rows';

export const appointmentRows = rowsOf('appointments');

/** Nothing that starts this long before a range reaches into it. */
export const LONGEST_APPOINTMENT =
  LIMITS.servicesPerBooking * LIMITS.durationMin.max * MINUTE;

export const toAppointment = (row: AppointmentRow): Appointment => ({
  id: row.id,
  shopId: row.shop_id,
  clientId: row.client_id,
  memberId: row.member_id,
  serviceIds: JSON.parse(row.service_ids) as string[],
  start: iso(row.starts_at),
  end: iso(row.ends_at),
  status: row.status,
  statusChangedAt: iso(row.status_changed_at),
  statusBeforeArrival: row.status_before_arrival,
  notes: row.notes,
  seriesId: row.series_id,
  conflict: row.conflict === 1,
  reminderAt: iso(row.reminder_at),
  reminderSent: row.reminder_sent === 1,
  soonSent: row.soon_sent === 1,
  confirmationSentAt: isoOrNull(row.confirmation_sent_at),
  cancellationSentAt: isoOrNull(row.cancellation_sent_at),
  textSkipped: row.text_skipped === 1,
  updatedAt: iso(row.updated_at),
});

export const toAppointmentRow = (
  booking: Appointment,
  stamp: Stamp,
): AppointmentRow => ({
  shop_id: booking.shopId,
  id: booking.id,
  client_id: booking.clientId,
  member_id: booking.memberId,
  service_ids: JSON.stringify(booking.serviceIds),
  starts_at: Date.parse(booking.start),
  ends_at: Date.parse(booking.end),
  status: booking.status,
  status_changed_at: Date.parse(booking.statusChangedAt),
  status_before_arrival: booking.statusBeforeArrival,
  notes: booking.notes,
  series_id: booking.seriesId,
  conflict: flag(booking.conflict),
  reminder_at: Date.parse(booking.reminderAt),
  reminder_sent: flag(booking.reminderSent),
  soon_sent: flag(booking.soonSent),
  confirmation_sent_at: msOrNull(booking.confirmationSentAt),
  cancellation_sent_at: msOrNull(booking.cancellationSentAt),
  text_skipped: flag(booking.textSkipped),
  ...editColumns(booking, stamp),
});
