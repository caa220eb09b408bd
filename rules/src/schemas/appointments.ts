import { z } from 'zod';
import { LIMITS } from '../limits';
import { STATUSES } from '../records';
import { id, instant, note, text } from './fields';

const appointmentFields = z.object({
  clientId: id,
  memberId: id,
  serviceIds: z
    .array(id)
    .min(1, 'Choose at least one service')
    .max(
      LIMITS.servicesPerBooking,
      `Choose at most ${LIMITS.servicesPerBooking} services`,
    ),
  start: instant,
  notes: note.optional(),
  seriesId: id.nullish(),
  overrideHours: z.boolean().optional(),
  textSkipped: z.boolean().optional(),
});

export const newAppointment = appointmentFields.extend({ id: id.optional() });
export type NewAppointment = z.output<typeof newAppointment>;

export const appointmentPatch = appointmentFields
  .extend({
    status: z.enum(STATUSES),
    confirmationSentAt: instant.nullable(),
    cancellationSentAt: instant.nullable(),
    /** What the shared confirmation said; the mark is dropped if that has changed. */
    sharedFor: z.object({ start: instant, memberId: id }),
  })
  .partial();
export type AppointmentPatch = z.output<typeof appointmentPatch>;

/** `from` is the status being undone; any other is then refused. */
export const appointmentUndo = z.object({ from: z.enum(STATUSES).optional() });
export type AppointmentUndo = z.output<typeof appointmentUndo>;

const absenceFields = z.object({
  memberId: id.nullable(),
  start: instant,
  end: instant,
  label: text(LIMITS.nameLength).optional(),
});

export const newAbsence = absenceFields.extend({ id: id.optional() });
export type NewAbsence = z.output<typeof newAbsence>;

export const absencePatch = absenceFields.partial();
export type AbsencePatch = z.output<typeof absencePatch>;
