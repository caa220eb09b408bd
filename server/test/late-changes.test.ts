import { randomUUID } from 'node:crypto';
import type { Appointment, Table } from '@barbershop/rules/records';
import { HOUR, iso, MINUTE } from '@barbershop/rules/time';
import { describe, expect, it } from 'vitest';
import { databases } from './support/databases';
import { bookingBody, chargeBody, opAt, phoneOf } from './support/phone';
import { testShop } from './support/server';

describe.each(databases)('a late change on $name', (database) => {
  /** Marco has Ben at 10:00, booked at 08:00. It is now 09:00. */
  async function open() {
    const cuts = await testShop(database);
    const { server, olga, marco, clients } = cuts;
    const slot = (clock: string) => ({
      barber: marco,
      client: clients.ben,
      at: `2027-02-09 ${clock}`,
    });
    const booking = await cuts.book(slot('10:00'));
    server.clock.set('2027-02-09 09:00');
    const madeAgo = (minutes: number, table: Table, fields: object) =>
      opAt(server.clock.now() - minutes * MINUTE, table, fields);
    return {
      ...cuts,
      booking,
      slot,
      madeAgo,
      phone: await phoneOf(marco),
      at: (clock: string) => cuts.instant(`2027-02-09 ${clock}`),
      newBooking: (clock: string) =>
        madeAgo(0, 'appointments', bookingBody(cuts, slot(clock))),
      edit: (minutes: number, fields: object) =>
        madeAgo(minutes, 'appointments', { id: booking.id, ...fields }),
      charge: (extra = {}) =>
        madeAgo(20, 'payments', {
          ...chargeBody(cuts, marco, { appointmentId: booking.id }),
          clientId: clients.ben.id,
          paidAt: cuts.instant('2027-02-09 08:40'),
          ...extra,
        }),
      olgaSets: (patch: object) =>
        olga.patch(`/appointments/${booking.id}`, patch),
      stored: () => olga.get<Appointment>(`/appointments/${booking.id}`),
    };
  }
  const conflict = { status: 409, code: 'conflict', message: 'Slot taken' };

  it('is kept as a conflict when its slot is taken, closed or absent', async () => {
    const { olga, phone, at, newBooking } = await open();
    await olga.post('/absences', {
      memberId: null,
      start: at('15:00'),
      end: at('16:00'),
    });
    const ops = ['10:15', '20:00', '15:00'].map(newBooking);
    expect(await phone.sync(...ops)).toEqual([conflict, conflict, conflict]);
    const olgas = await phoneOf(olga);
    for (const { payload } of ops) {
      expect(olgas.one('appointments', payload.id)).toMatchObject({
        start: payload.start,
        conflict: true,
      });
    }
  });

  it('holds no slot as a conflict, until it is moved', async () => {
    const { phone, at, book, slot, edit, stored } = await open();
    await book(slot('11:00'));
    expect(await phone.sync(edit(0, { start: at('11:15') }))).toEqual([
      conflict,
    ]);
    await book(slot('10:00'));
    await book(slot('11:30'));
    expect(await phone.sync(edit(0, { notes: 'x' }))).toEqual([
      { status: 200 },
    ]);
    await phone.sync(edit(0, { start: at('13:00') }));
    expect(await stored()).toMatchObject({
      start: at('13:00'),
      conflict: false,
    });
  });

  it('can be checked in and charged as a conflict', async () => {
    const { phone, newBooking, madeAgo, charge } = await open();
    const op = newBooking('10:00');
    const { id } = op.payload;
    const checkIn = madeAgo(0, 'appointments', { id, status: 'checked_in' });
    expect(
      await phone.sync(op, checkIn, charge({ appointmentId: id })),
    ).toEqual([conflict, { status: 200 }, { status: 201 }]);
    expect(phone.one('appointments', id)?.status).toBe('completed');
  });

  it('is refused while someone waits, and judged afresh afterwards', async () => {
    const { phone, newBooking } = await open();
    const op = newBooking('10:00');
    expect(await phone.sync({ ...op, interactive: true })).toMatchObject([
      { status: 409, code: 'overlap', message: 'Slot taken' },
    ]);
    expect(phone.all('appointments')).toHaveLength(1);
    expect(await phone.sync(op)).toEqual([conflict]);
  });

  it('holds beside a later change of other fields', async () => {
    const { phone, at, edit, olgaSets, stored } = await open();
    await olgaSets({ start: at('12:00') });
    expect(await phone.sync(edit(30, { notes: 'x' }))).toEqual([
      { status: 200 },
    ]);
    expect(await stored()).toMatchObject({ start: at('12:00'), notes: 'x' });
  });

  it('loses a field to a later change, with the slot counting as one', async () => {
    const { phone, full, fade, at, edit, olgaSets, stored } = await open();
    await olgaSets({ start: at('12:00') });
    expect(
      await phone.sync(edit(30, { serviceIds: [full.id], notes: 'x' })),
    ).toMatchObject([
      { status: 200, code: 'superseded', lost: ['serviceIds'] },
    ]);
    expect(await stored()).toMatchObject({ serviceIds: [fade.id], notes: 'x' });
  });

  it('does not count the text of a move that lost', async () => {
    const { phone, at, edit, olgaSets, stored } = await open();
    await olgaSets({ start: at('12:00') });
    await phone.sync(
      edit(30, { start: at('14:00') }),
      edit(29, { confirmationSentAt: at('08:31') }),
    );
    expect(await stored()).toMatchObject({
      start: at('12:00'),
      confirmationSentAt: null,
    });
  });

  it('counts a time ahead of the server’s as now', async () => {
    const { server, phone, edit, olgaSets, stored } = await open();
    await phone.sync(edit(-5 * (HOUR / MINUTE), { notes: 'fast clock' }));
    expect((await stored()).updatedAt).toBe(iso(server.clock.now()));
    await olgaSets({ notes: 'later' });
    expect((await stored()).notes).toBe('later');
  });

  it('revives nothing, notes aside', async () => {
    const { server, phone, at, edit, olgaSets, stored } = await open();
    await olgaSets({ status: 'cancelled' });
    server.clock.advance(5 * MINUTE);
    const ops = [
      edit(0, { start: at('12:00') }),
      edit(30, { status: 'confirmed' }),
      edit(0, { notes: 'x' }),
    ];
    const results = await phone.sync(...ops);
    expect(results.map(({ status }) => status)).toEqual([422, 422, 200]);
    expect(await stored()).toMatchObject({
      status: 'cancelled',
      start: at('10:00'),
      notes: 'x',
    });
  });

  it('does not revive a deleted absence', async () => {
    const { olga, marco, phone, at, madeAgo } = await open();
    const body = {
      memberId: marco.member.id,
      start: at('15:00'),
      end: at('16:00'),
    };
    const { id } = await olga.post<{ id: string }>('/absences', body);
    await olga.delete(`/absences/${id}`);
    expect(
      await phone.sync(madeAgo(0, 'absences', { id, ...body })),
    ).toMatchObject([{ status: 404 }]);
  });

  it('is accepted with a service that was archived', async () => {
    const { olga, fade, phone, newBooking } = await open();
    await olga.patch(`/services/${fade.id}`, { archived: true });
    expect(await phone.sync(newBooking('12:00'))).toEqual([{ status: 201 }]);
  });

  it('does not charge twice', async () => {
    const { phone, charge } = await open();
    expect(await phone.sync(charge(), charge())).toMatchObject([
      { status: 201 },
      { status: 409, code: 'already_paid' },
    ]);
    expect(phone.all('payments')).toHaveLength(1);
  });

  it.each(['cancelled', 'no_show'])(
    'keeps the money for a booking that is now %s',
    async (status) => {
      const { server, booking, phone, at, charge, olgaSets, stored } =
        await open();
      server.clock.set('2027-02-09 10:30');
      await olgaSets({ status });
      await phone.sync(charge());
      expect(phone.all('payments')).toMatchObject([
        { appointmentId: booking.id, total: '15.00', paidAt: at('08:40') },
      ]);
      expect((await stored()).status).toBe(status);
    },
  );

  it('keeps the money with its barber when the booking went to another', async () => {
    const { marco, dee, phone, charge, olgaSets } = await open();
    await olgaSets({ memberId: dee.member.id });
    await phone.sync(charge({ rating: { stars: 4 } }));
    expect(phone.all('payments')).toMatchObject([
      { memberId: marco.member.id },
    ]);
    expect(phone.all('appointments')).toEqual([]);
    expect((await phoneOf(dee)).all('payments')).toEqual([]);
  });

  it('keeps the money, linked to whatever exists', async () => {
    const { olga, booking, clients, phone, charge } = await open();
    await olga.delete(`/clients/${clients.ben.id}`);
    const unknown = randomUUID();
    const items = [{ serviceId: unknown, name: 'Shave', price: '9' }];
    const ops = [
      charge({ appointmentId: unknown }),
      charge({ clientId: unknown }),
      charge({ appointmentId: unknown, clientId: unknown, items }),
    ];
    await phone.sync(...ops);
    expect(ops.map((op) => phone.one('payments', op.payload.id))).toMatchObject(
      [
        { appointmentId: null, clientId: clients.ben.id },
        { appointmentId: booking.id, clientId: clients.ben.id },
        { appointmentId: null, clientId: null, items: [{ serviceId: null }] },
      ],
    );
  });
});
