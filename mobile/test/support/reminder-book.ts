import { HOUR, MINUTE, iso } from '@barbershop/rules/time';

export const at = (clock, day = 9) =>
  Date.parse(`2027-02-${String(day).padStart(2, '0')}T${clock}:00.000Z`);

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));
const me = { id: 'marco', userId: 'user-marco', active: true };

/** Ben with Marco, in a shop with a lead time of one hour. */
export const booking = (id, start, fields = {}) => ({
  id,
  clientId: 'ben',
  memberId: 'marco',
  serviceIds: ['fade'],
  status: 'booked',
  conflict: false,
  start: iso(start),
  end: iso(start + 30 * MINUTE),
  reminderAt: iso(start - HOUR),
  reminderSent: false,
  ...fields,
});

export const fromServer = ({ id, start }, kind = 'reminder') => ({
  id: `${id}-${kind}`,
  appointmentId: id,
  kind,
  start,
});

export const bookWith = (appointments, notifications = [], shop = {}) => ({
  me,
  shop: {
    timeZone: 'UTC',
    hourCycle: 'h23',
    currency: 'USD',
    reminderLeadHours: 1,
    ...shop,
  },
  members: byId([
    me,
    { id: 'dee', active: true },
    { id: 'former', active: false },
  ]),
  clients: byId([
    { id: 'ben', name: 'Ben', deletedAt: null },
    { id: 'gone', name: 'Deleted client', deletedAt: iso(0) },
  ]),
  services: byId([{ id: 'fade', name: 'Fade' }]),
  appointments: byId(appointments),
  notifications: byId(notifications),
});
