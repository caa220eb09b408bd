/** The records as replies, for the OpenAPI document. */
import type * as Api from '@barbershop/rules/records';
import { METHODS, ROLES, STATUSES } from '@barbershop/rules/records';
import { weeklyHours } from '@barbershop/rules/schemas/fields';
import { z } from 'zod';

const id = z.guid();
export const instant = z.iso.datetime();
export const amount = z.string().describe('A decimal, such as "16.00"');
const owned = z.object({ id, shopId: id, updatedAt: instant });

export const shop = z.object({
  id,
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  country: z.string().nullable(),
  hourCycle: z.enum(['h12', 'h23']),
  openingHours: weeklyHours,
  reminderLeadHours: z.int(),
  confirmTemplate: z.string(),
  reminderTemplate: z.string(),
  cancelTemplate: z.string(),
  createdAt: instant,
  updatedAt: instant,
}) satisfies z.ZodType<Api.Shop>;

export const member = owned.extend({
  userId: id.nullable(),
  displayName: z.string(),
  role: z.enum(ROLES),
  active: z.boolean(),
  colour: z.string(),
  bookable: z.boolean(),
  workingHours: weeklyHours.nullable(),
  createdAt: instant,
}) satisfies z.ZodType<Api.Member>;

export const invite = z.object({
  code: z.string(),
  shopId: id,
  expiresAt: instant,
  usedBy: id.nullable(),
}) satisfies z.ZodType<Api.Invite>;

export const service = owned.extend({
  name: z.string(),
  price: amount,
  durationMin: z.int(),
  archived: z.boolean(),
}) satisfies z.ZodType<Api.Service>;

export const client = owned.extend({
  name: z.string(),
  phone: z.string().nullable(),
  birthday: z.iso.date().nullable(),
  preferences: z.string(),
  favouriteMemberId: id.nullable(),
  favouriteServiceIds: z.array(id),
  deletedAt: instant.nullable(),
  createdAt: instant,
  figures: z.object({
    completed: z.int(),
    noShow: z.int(),
    cancelled: z.int(),
    lastVisit: instant.nullable(),
    averageRating: z.number().nullable(),
    ratingCount: z.int(),
    totalSpent: amount,
    lastServiceIds: z.array(id),
    usualWeeks: z.int().nullable(),
  }),
}) satisfies z.ZodType<Api.Client>;

export const appointment = owned.extend({
  clientId: id,
  memberId: id,
  serviceIds: z.array(id),
  start: instant,
  end: instant,
  status: z.enum(STATUSES),
  statusChangedAt: instant,
  statusBeforeArrival: z.enum(['booked', 'confirmed']),
  notes: z.string(),
  seriesId: id.nullable(),
  conflict: z.boolean(),
  reminderAt: instant,
  reminderSent: z.boolean(),
  soonSent: z.boolean(),
  confirmationSentAt: instant.nullable(),
  cancellationSentAt: instant.nullable(),
  textSkipped: z.boolean(),
}) satisfies z.ZodType<Api.Appointment>;

export const absence = owned.extend({
  memberId: id.nullable(),
  start: instant,
  end: instant,
  label: z.string(),
}) satisfies z.ZodType<Api.Absence>;

export const payment = owned.extend({
  appointmentId: id.nullable(),
  clientId: id.nullable(),
  memberId: id,
  items: z.array(
    z.object({ serviceId: id.nullable(), name: z.string(), price: amount }),
  ),
  discount: amount,
  tip: amount,
  total: amount,
  method: z.enum(METHODS),
  paidAt: instant,
  voided: z.boolean(),
}) satisfies z.ZodType<Api.Payment>;

export const rating = owned.extend({
  appointmentId: id,
  clientId: id,
  memberId: id,
  stars: z.int(),
  note: z.string(),
}) satisfies z.ZodType<Api.Rating>;

export const notification = z.object({
  id,
  appointmentId: id,
  kind: z.enum(['reminder', 'soon']),
  title: z.string(),
  start: instant,
}) satisfies z.ZodType<Api.Notification>;
