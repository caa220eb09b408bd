/** A valid request for every route and op, aimed at one busy shop's records. */
import {
  TABLES,
  type Absence,
  type Appointment,
  type Invite,
  type Payment,
} from '@barbershop/rules/records';
import { createTestCuts } from '../../src/testing/test-cuts';
import type { TestServer } from '../../src/testing/test-server';
import { bookingBody, chargeBody, opAt } from './phone';

/** The server's own route table, as `METHOD /path/{id}`. */
export function routeTable(server: TestServer): string[] {
  const routes: string[] = [];
  const parents: string[] = [];
  for (const line of server.app
    .printRoutes({ commonPrefix: false })
    .split('\n')) {
    const [, indent, part, methods] =
      /^(.*?)[├└]── (\S+)(?: \((.+)\))?/.exec(line) ?? [];
    if (!part) continue;
    parents.splice(indent!.length / 4, Infinity, part);
    const path = parents.join('').replace(':id', '{id}');
    for (const method of methods?.split(', ') ?? []) {
      if (method !== 'HEAD') routes.push(`${method} ${path}`);
    }
  }
  return routes.sort();
}

/** Test Cuts, where Dee has one of everything. */
export async function busyShop(server: TestServer, domain?: string) {
  const cuts = await createTestCuts(server, {}, domain);
  const { olga, dee, clients, book, instant } = cuts;
  const visit = (at: string) => book({ barber: dee, client: clients.ben, at });
  const away = (day: string) => ({
    memberId: dee.member.id,
    start: instant(`${day} 09:00`),
    end: instant(`${day} 12:00`),
  });
  const paid = await visit('2027-02-08 10:00');
  const arrived = await visit('2027-02-09 09:00');
  await olga.patch<Appointment>(`/appointments/${arrived.id}`, {
    status: 'checked_in',
  });
  const shop = {
    ...cuts,
    away,
    paid,
    arrived,
    booking: await visit('2027-02-09 10:00'),
    unpaid: await visit('2027-02-09 11:00'),
    absence: await olga.post<Absence>('/absences', away('2027-02-10')),
    invite: await olga.post<Invite>('/invites'),
    payment: await olga.post<Payment>(
      '/payments',
      chargeBody(cuts, dee, { appointmentId: paid.id, rating: { stars: 5 } }),
    ),
  };
  await server.scanReminders();
  return shop;
}
export type BusyShop = Awaited<ReturnType<typeof busyShop>>;

export interface Sample {
  id?: string;
  query?: Record<string, string>;
  body?: Record<string, unknown>;
}

/** In an order in which the owner can make them all, one after another. */
export function samplesFor(shop: BusyShop) {
  const { dee, clients, fade, booking, absence, payment, instant } = shop;
  const [memberId, clientId] = [dee.member.id, clients.ben.id];
  const range = { from: instant('2027-02-01'), to: instant('2027-03-01') };
  const favourites = {
    favouriteMemberId: memberId,
    favouriteServiceIds: [fade.id],
  };
  const bookingAt = (at: string) =>
    bookingBody(shop, { barber: dee, client: clients.ben, at });
  const { name, timeZone, currency, openingHours } = shop.shop;
  return {
    'GET /shops': {},
    'GET /shops/{id}': { id: shop.shop.id },
    'PATCH /shops/{id}': { id: shop.shop.id, body: { reminderLeadHours: 2 } },
    'GET /members': {},
    'GET /members/{id}': { id: memberId },
    'PATCH /members/{id}': { id: memberId, body: { displayName: 'D' } },
    'GET /invites': {},
    'POST /invites': { body: {} },
    'GET /services': {},
    'POST /services': { body: { name: 'Shave', price: '9', durationMin: 15 } },
    'GET /services/{id}': { id: fade.id },
    'PATCH /services/{id}': { id: fade.id, body: { price: '16' } },
    'GET /clients': { query: { q: 'ben' } },
    'POST /clients': { body: { name: 'Eli', ...favourites } },
    'GET /clients/{id}': { id: clientId },
    'PATCH /clients/{id}': { id: clientId, body: favourites },
    'GET /appointments': { query: { ...range, memberId, clientId } },
    'POST /appointments': { body: bookingAt('2027-02-11 10:00') },
    'GET /appointments/{id}': { id: booking.id },
    'PATCH /appointments/{id}': {
      id: booking.id,
      body: bookingAt('2027-02-11 12:00'),
    },
    'POST /appointments/{id}/undo': { id: shop.arrived.id, body: {} },
    'GET /absences': { query: range },
    'POST /absences': { body: shop.away('2027-02-12') },
    'GET /absences/{id}': { id: absence.id },
    'PATCH /absences/{id}': { id: absence.id, body: shop.away('2027-02-13') },
    'GET /payments': { query: { ...range, memberId } },
    'POST /payments': {
      body: chargeBody(shop, dee, {
        appointmentId: shop.unpaid.id,
        clientId,
        rating: { stars: 4 },
      }),
    },
    'GET /payments/{id}': { id: payment.id },
    'GET /ratings': { query: { clientId } },
    'GET /reports': { query: { period: 'year', date: '2027-02-09' } },
    'PATCH /payments/{id}': { id: payment.id, body: { voided: true } },
    'POST /devices': { body: { pushId: 'phone', platform: 'web' } },
    'POST /sync': { body: { cursor: null, ops: [] } },
    'DELETE /absences/{id}': { id: absence.id },
    'DELETE /clients/{id}': { id: clients.dan.id },
    'DELETE /members/{id}': { id: memberId },
    'POST /invites/redeem': { body: { code: 'AAAAAA', displayName: 'Eve' } },
    'POST /shops': { body: { name, timeZone, currency, openingHours } },
    'POST /account/delete': { body: { shopName: name } },
  } satisfies Record<string, Sample>;
}
export type Route = keyof ReturnType<typeof samplesFor>;

export function requestOf(route: string, { id = '', query, body }: Sample) {
  const [method, path] = route.split(' ') as [string, string];
  const search = query ? `?${new URLSearchParams(query)}` : '';
  return [method, path.replace('{id}', id) + search, body] as const;
}

/** The op that does what a write route does, if there is one. */
export function opOf(route: string, { id, body }: Sample) {
  const [, method, table, undo] =
    /^(POST|PATCH|DELETE) \/(\w+)(?:\/\{id\}(\/undo)?)?$/.exec(route) ?? [];
  const synced = TABLES.find((name) => name === table);
  if (!synced || route === 'POST /shops') return null;
  const fields = { ...(id && { id }), ...body, ...(undo && { undo: true }) };
  const op = method === 'DELETE' ? 'delete' : 'upsert';
  return opAt(Date.parse('2100-01-01'), synced, fields, {
    op,
    interactive: true,
  });
}
