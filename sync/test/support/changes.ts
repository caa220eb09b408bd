import { randomUUID } from 'node:crypto';

export const newClient = (name) => ({
  table: 'clients',
  id: randomUUID(),
  create: { name },
});

export const newBooking = (
  { marco, fade, clients, instant },
  at,
  clientId = clients.ben.id,
) => ({
  table: 'appointments',
  id: randomUUID(),
  create: {
    clientId,
    memberId: marco.member.id,
    serviceIds: [fade.id],
    start: instant(at),
  },
});

export const walkIn = ({ marco }, price) => ({
  table: 'payments',
  id: randomUUID(),
  create: {
    memberId: marco.member.id,
    items: [{ name: 'Cut', price }],
    method: 'cash',
  },
});
