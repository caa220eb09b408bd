import { randomUUID } from 'node:crypto';
import { DEFAULT_HOURS } from '@barbershop/rules/hours';
import type { Appointment } from '@barbershop/rules/records';
import { describe, expect, it } from 'vitest';
import { toAppointmentRow } from '../src/appointments/rows';
import type { Booking, Person } from '../src/testing/test-cuts';
import { databases } from './support/databases';
import { bookingBody } from './support/phone';
import { testShop } from './support/server';

describe.each(databases)('booking on $name', (database) => {
  async function open() {
    const cuts = await testShop(database);
    const { marco, clients } = cuts;
    const wish = (at: string, rest: Partial<Booking> = {}): Booking => ({
      barber: marco,
      client: clients.ben,
      at: at.length === 5 ? `2027-02-09 ${at}` : at,
      ...rest,
    });
    /** 201, or the refusal's code. */
    async function attempt(by: Person, booking: Booking, extra = {}) {
      const body = { ...bookingBody(cuts, booking), ...extra };
      const answer = await by.send('POST', '/appointments', body);
      return answer.status === 201 ? 201 : answer.body.code;
    }
    const change = (booking: Appointment, patch: object) =>
      cuts.olga.patch<Appointment>(`/appointments/${booking.id}`, patch);
    return { ...cuts, wish, attempt, change };
  }

  it('stores one of 200 simultaneous bookings for a slot', async () => {
    const { olga, marco, wish, attempt } = await open();
    const outcomes = await Promise.all(
      Array.from({ length: 200 }, (_, index) =>
        attempt(index % 2 ? olga : marco, wish('10:00')),
      ),
    );
    expect(outcomes.filter((one) => one !== 'overlap')).toEqual([201]);
    expect(await olga.list('/appointments')).toHaveLength(1);
  });

  it('has the database refuse an overlap by itself', async () => {
    const { server, book, wish } = await open();
    const first = await book(wish('10:00'));
    const second = await book(wish('11:00'));
    const { store } = server.context;
    const twin = toAppointmentRow({ ...first, id: randomUUID() }, { rev: 1 });
    await expect(
      store.db.insertInto('appointments').values(twin).execute(),
    ).rejects.toThrow('appointments_no_overlap');
    await expect(
      store.db
        .updateTable('appointments')
        .set({ starts_at: twin.ends_at - 1 })
        .where('id', '=', second.id)
        .execute(),
    ).rejects.toThrow('appointments_no_overlap');
  });

  it('refuses an overlap even to the owner, and allows touching', async () => {
    const { olga, fade, beard, full, book, wish, attempt } = await open();
    await book(wish('09:30', { services: [full] }));
    const across = wish('09:15', { services: [fade, beard] });
    expect(await attempt(olga, across, { overrideHours: true })).toBe(
      'overlap',
    );
    expect(await attempt(olga, wish('09:00'))).toBe(201);
    expect(await attempt(olga, wish('10:30'))).toBe(201);
  });

  it('lets one client be with two barbers at once', async () => {
    const { olga, dee, book, wish, attempt } = await open();
    await book(wish('11:00'));
    expect(await attempt(olga, wish('11:15', { barber: dee }))).toBe(201);
  });

  it('frees a cancelled slot but not a no-show’s', async () => {
    const { server, olga, book, wish, attempt, change } = await open();
    await change(await book(wish('14:00')), { status: 'cancelled' });
    const second = await book(wish('14:00'));
    const noShow = { status: 'no_show' };
    await expect(change(second, noShow)).rejects.toThrow('too_early');
    server.clock.set('2027-02-09 14:01');
    await change(second, noShow);
    expect(await attempt(olga, wish('14:00'))).toBe('overlap');
    expect(await olga.list('/appointments')).toHaveLength(2);
  });

  it('moves a booking over its own old time, and owes a new text', async () => {
    const { full, instant, book, wish, change } = await open();
    const booking = await book(wish('11:30', { services: [full] }));
    await change(booking, { confirmationSentAt: instant('2027-02-09 08:00') });
    expect(
      await change(booking, { start: instant('2027-02-09 11:45') }),
    ).toMatchObject({
      end: instant('2027-02-09 12:45'),
      reminderAt: instant('2027-02-08 11:45'),
      confirmationSentAt: null,
    });
  });

  it('keeps the shop’s hours on the day its clocks change', async () => {
    const { olga, marco, shop, book, wish, attempt } = await open();
    await olga.patch(`/shops/${shop.id}`, {
      openingHours: {
        ...DEFAULT_HOURS,
        0: [{ open: '13:00', close: '18:00' }],
      },
    });
    expect(await book(wish('2027-03-14 13:00'))).toMatchObject({
      start: '2027-03-14T17:00:00.000Z',
      reminderAt: '2027-03-13T17:00:00.000Z',
    });
    expect(await attempt(marco, wish('2027-03-14 18:00'))).toBe(
      'outside_hours',
    );
  });

  it('refuses an absence and a closed day, which the owner may override', async () => {
    const { olga, marco, dee, instant, wish, attempt } = await open();
    await dee.post('/absences', {
      memberId: dee.member.id,
      start: instant('2027-08-02 13:00'),
      end: instant('2027-08-05 12:00'),
    });
    await olga.post('/absences', {
      memberId: null,
      start: instant('2027-11-25'),
      end: instant('2027-11-26'),
    });
    const hers = { barber: dee };
    expect(await attempt(dee, wish('2027-08-03 10:00', hers))).toBe('absence');
    expect(await attempt(dee, wish('2027-08-05 12:00', hers))).toBe(201);
    expect(await attempt(marco, wish('2027-08-03 10:00'))).toBe(201);
    const closed = wish('2027-11-25 10:00');
    const override = { overrideHours: true };
    expect(await attempt(marco, closed)).toBe('absence');
    expect(await attempt(marco, closed, override)).toBe('forbidden');
    expect(await attempt(olga, closed, override)).toBe(201);
    expect(await marco.list('/absences')).toMatchObject([{ memberId: null }]);
  });

  it('fits a booking inside both the shop’s and the barber’s hours', async () => {
    const { olga, marco, fade, beard, wish, attempt } = await open();
    const long = wish('18:30', { services: [fade, beard] });
    expect(await attempt(marco, long)).toBe('outside_hours');
    expect(await attempt(marco, wish('18:30'))).toBe(201);
    await olga.patch(`/members/${marco.member.id}`, {
      workingHours: { 2: [{ open: '12:00', close: '22:00' }] },
    });
    expect(await attempt(marco, wish('11:45'))).toBe('outside_hours');
    expect(await attempt(marco, wish('12:00'))).toBe(201);
    expect(await attempt(marco, wish('19:00'))).toBe('outside_hours');
  });

  it('keeps the length and the service after the service changes', async () => {
    const { olga, fade, book, wish, attempt, change } = await open();
    const booking = await book(wish('10:00'));
    await olga.patch(`/services/${fade.id}`, {
      durationMin: 45,
      archived: true,
    });
    const edited = await change(booking, { notes: 'x', serviceIds: [fade.id] });
    expect(edited.end).toBe(booking.end);
    expect(await attempt(olga, wish('12:00'))).toBe('archived');
  });

  it('lists what overlaps a range, page by page', async () => {
    const { olga, marco, dee, full, instant, book, wish } = await open();
    await book(wish('09:00'));
    const inside = [
      await book(wish('09:30', { services: [full] })),
      await book(wish('10:30')),
      await book(wish('10:30', { barber: dee })),
    ];
    await book(wish('11:00'));
    const path = `/appointments?from=${instant('2027-02-09 10:00')}&to=${instant('2027-02-09 11:00')}`;
    const listed = await olga.list(`${path}&limit=1`);
    expect(listed).toHaveLength(3);
    expect(listed).toEqual(expect.arrayContaining(inside));
    expect(await marco.list(path)).toEqual(inside.slice(0, 2));
    expect(await marco.list(`${path}&memberId=${dee.member.id}`)).toEqual([]);
    expect((await olga.send('GET', `${path}&after=junk`)).status).toBe(400);
  });
});
