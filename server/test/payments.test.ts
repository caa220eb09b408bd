import type { Client, Payment } from '@barbershop/rules/records';
import type { Report } from '@barbershop/rules/reports';
import { DAY } from '@barbershop/rules/time';
import { describe, expect, it } from 'vitest';
import { createTestCuts } from '../src/testing/test-cuts';
import { databases } from './support/databases';
import { chargeBody, opAt, phoneOf } from './support/phone';
import { testServer, testShop } from './support/server';

const TODAY = '/reports?period=day&date=2027-02-09';

describe.each(databases)('charging on $name', (database) => {
  async function open() {
    const cuts = await testShop(database);
    const { olga, marco, clients } = cuts;
    const ten = { barber: marco, client: clients.ben, at: '2027-02-09 10:00' };
    const { id } = await cuts.book(ten);
    const body = chargeBody(cuts, marco, {
      appointmentId: id,
      discount: '2',
      tip: '3,00',
      rating: { stars: 5 },
    });
    const figures = async () =>
      (await olga.get<Client>(`/clients/${clients.ben.id}`)).figures;
    return { ...cuts, ten, id, body, figures };
  }

  it('completes, rates and counts, all at once', async () => {
    const { olga, marco, fade, instant, id, body, figures } = await open();
    expect(await marco.post('/payments', body)).toMatchObject({
      total: '16.00',
    });
    expect(await marco.get(`/appointments/${id}`)).toMatchObject({
      status: 'completed',
    });
    expect(await figures()).toMatchObject({
      completed: 1,
      averageRating: 5,
      totalSpent: '16.00',
      lastVisit: instant('2027-02-09 10:00'),
      lastServiceIds: [fade.id],
    });
    expect((await olga.get<Report>(TODAY)).earnings).toBe('16.00');
  });

  it('stores one of many simultaneous charges', async () => {
    const { olga, body } = await open();
    const answers = await Promise.all(
      Array.from({ length: 20 }, () => olga.send('POST', '/payments', body)),
    );
    const others = answers.filter((one) => one.body.code !== 'already_paid');
    expect(others).toMatchObject([{ status: 201 }]);
  });

  it('stores nothing of a refused charge', async () => {
    const { marco, id, body } = await open();
    const answer = await marco.send('POST', '/payments', {
      ...body,
      discount: '15.01',
    });
    expect(answer.status).toBe(422);
    expect(await marco.get(`/appointments/${id}`)).toMatchObject({
      status: 'booked',
    });
    expect(await marco.list('/ratings')).toEqual([]);
  });

  it('lets only the owner void, after which it can be charged again', async () => {
    const { olga, marco, id, body, figures } = await open();
    const path = `/payments/${(await marco.post<Payment>('/payments', body)).id}`;
    expect((await marco.send('PATCH', path, { voided: true })).status).toBe(
      403,
    );
    await olga.patch(path, { voided: true });
    expect(await olga.get(TODAY)).toMatchObject({
      earnings: '0.00',
      topServices: [],
    });
    expect(await figures()).toMatchObject({ completed: 1, totalSpent: '0.00' });
    await marco.post('/payments', { ...body, rating: { stars: 3 } });
    expect(await figures()).toMatchObject({ ratingCount: 1, averageRating: 3 });
    expect(await marco.list(`/payments?appointmentId=${id}`)).toHaveLength(2);
  });

  it('undoes a completion with its payment and rating, for 24 hours', async () => {
    const { server, olga, marco, id, body, figures } = await open();
    await marco.post('/payments', body);
    const [his, hers] = [await phoneOf(marco), await phoneOf(olga)];
    const undo = () =>
      opAt(server.clock.now(), 'appointments', { id, undo: true });
    expect(await his.sync(undo())).toMatchObject([{ status: 403 }]);
    expect(await hers.sync(undo())).toEqual([{ status: 200 }]);
    await his.sync();
    for (const phone of [his, hers]) {
      expect(phone.all('appointments')).toMatchObject([
        { status: 'checked_in' },
      ]);
      expect(phone.all('payments')).toMatchObject([{ voided: true }]);
      expect(phone.all('ratings')).toEqual([]);
    }
    expect(await figures()).toMatchObject({
      completed: 0,
      averageRating: null,
    });

    await marco.post('/payments', body);
    server.clock.advance(DAY + 1);
    await expect(olga.post(`/appointments/${id}/undo`)).rejects.toThrow(
      'too_late',
    );
  });

  it('counts attendance and the usual gap over the whole history', async () => {
    const cuts = await open();
    const { olga, marco, ten, book, figures } = cuts;
    const visit = async (day: string) =>
      (await book({ ...ten, at: `${day} 10:00` })).id;
    for (const day of ['2025-03-04', '2025-03-25', '2025-04-15']) {
      const appointmentId = await visit(day);
      await olga.post('/payments', chargeBody(cuts, marco, { appointmentId }));
    }
    for (const status of ['cancelled', 'no_show']) {
      await olga.patch(`/appointments/${await visit('2025-05-06')}`, {
        status,
      });
    }
    expect(await figures()).toMatchObject({
      completed: 3,
      noShow: 1,
      cancelled: 1,
      usualWeeks: 3,
      totalSpent: '45.00',
    });
    const his = `?clientId=${ten.client.id}&limit=2`;
    expect(await olga.list(`/appointments${his}`)).toHaveLength(6);
    expect(await olga.list(`/payments${his}`)).toHaveLength(3);
  });

  it('keeps to the currency’s decimals', async () => {
    const server = await testServer(database);
    const { olga } = await createTestCuts(server, { currency: 'JPY' });
    const sell = (price: string) =>
      olga.send('POST', '/payments', {
        memberId: olga.member.id,
        items: [{ name: 'Cut', price }],
        discount: '500',
        method: 'card',
      });
    expect((await sell('3500')).body.total).toBe('3000');
    expect((await sell('3500.5')).status).toBe(400);
  });

  it('changes currency until a payment exists, keeping the prices', async () => {
    const cuts = await open();
    const { olga, shop, fade, figures } = cuts;
    const use = (currency: string) =>
      olga.patch(`/shops/${shop.id}`, { currency });
    await olga.patch(`/services/${fade.id}`, { price: '15.50' });
    await expect(use('JPY')).rejects.toThrow('Fade costs 15.50');
    await use('KWD');
    expect(await olga.get(`/services/${fade.id}`)).toMatchObject({
      price: '15.500',
    });
    expect((await figures()).totalSpent).toBe('0.000');
    await olga.post('/payments', chargeBody(cuts, olga));
    await expect(use('USD')).rejects.toThrow('currency_fixed');
  });
});
