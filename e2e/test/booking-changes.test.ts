import { describe, expect, test } from 'vitest';
import { pickTime, stopListening, stored, storedStarts } from '../src/booking';
import { testCuts } from '../src/world';

/** Ben is with Marco today, and Olga has opened that booking. */
async function opened(clock = '10:00', service = 'fade') {
  const world = await testCuts();
  const booking = await world.book({
    barber: world.marco,
    client: world.clients.ben,
    at: `2027-02-09 ${clock}`,
    services: [world[service]],
  });
  const phone = await world.openPhone({ as: world.olga });
  await phone.tap(/^Ben Carter/);
  const current = () => world.olga.get(`/appointments/${booking.id}`);
  return { ...world, booking, phone, current };
}

describe('Reschedule', () => {
  test('moves a booking over its own old time', async () => {
    const { phone, current, instant } = await opened('11:30', 'full');
    await phone.tap('Reschedule');
    await phone.tap('Save');
    await phone.see('Pick a new time or barber first');
    await pickTime(phone, '11:45');
    expect(await phone.axe()).toEqual([]);
    await phone.tap('Save');
    await expect.poll(current).toMatchObject({
      start: instant('2027-02-09 11:45'),
      end: instant('2027-02-09 12:45'),
    });
  });

  test('opens a fresh text for a booking that was already texted', async () => {
    const { phone, olga, booking, current, instant } = await opened();
    await olga.patch(`/appointments/${booking.id}`, {
      confirmationSentAt: instant('2027-02-09 08:00'),
    });
    await phone.tap('Reschedule');
    await phone.tap(/^All \d+ times on Tue 9 Feb/);
    await phone.tap('Tue 9 Feb, 09:30');
    await phone.tap('Save');
    await expect
      .poll(() => phone.shares)
      .toEqual([expect.stringContaining('at 09:30')]);
    expect(await current()).toMatchObject({
      reminderAt: instant('2027-02-08 09:30'),
    });
  });

  test('comes back, with nothing moved, when the server refuses', async () => {
    const { phone, book, marco, clients, current, booking } = await opened();
    await phone.tap('Reschedule');
    await phone.tap('Wed 10 Feb, 09:00');
    await stopListening(phone);
    await book({
      barber: marco,
      client: clients.chris,
      at: '2027-02-10 09:00',
    });
    await phone.tap('Save');
    await phone.see('Marco has Chris Okafor at 09:00–09:30');
    expect(await current()).toMatchObject({
      start: booking.start,
      conflict: false,
    });
    expect(phone.shares).toEqual([]);
  });

  test('says so when the booking is cancelled meanwhile', async () => {
    const { phone, olga, booking } = await opened();
    await phone.tap('Reschedule');
    await olga.patch(`/appointments/${booking.id}`, { status: 'cancelled' });
    await phone.see('This appointment can no longer move');
  });
});

describe('Edit', () => {
  test('of the notes keeps the length and a move made elsewhere, and opens no text', async () => {
    const { phone, olga, booking, fade, current, instant } = await opened();
    await olga.patch(`/services/${fade.id}`, { durationMin: 45 });
    await phone.tap('Edit');
    await phone.see('45 min');
    await phone.see('10:00–10:30 with Marco');
    await phone.fill('Notes', 'Low taper');
    const start = instant('2027-02-09 12:00');
    await olga.patch(`/appointments/${booking.id}`, { start });
    await phone.tap('Save');
    await expect.poll(current).toMatchObject({
      notes: 'Low taper',
      start,
      end: instant('2027-02-09 12:30'),
    });
    await phone.see('Low taper');
    expect(phone.shares).toEqual([]);
  });

  test('of the services is checked against the next booking', async () => {
    const { phone, book, marco, clients, current, instant } = await opened();
    await book({
      barber: marco,
      client: clients.chris,
      at: '2027-02-09 10:45',
    });
    await phone.tap('Edit');
    await phone.tap(/^Full/);
    await phone.see('Marco has Chris Okafor at 10:45–11:15');
    await phone.tap(/^Full/);
    await phone.tap(/^Beard/);
    await phone.tap('Save');
    await expect
      .poll(current)
      .toMatchObject({ end: instant('2027-02-09 10:45') });
  });
});

describe('Book again', () => {
  test('takes three taps, at the same time in four weeks', async () => {
    const { phone, olga, marco, full, instant } = await opened('10:00', 'full');
    await phone.tap('Book again');
    await phone.see('Next visit');
    expect(await phone.axe()).toEqual([]);
    await phone.tap('Save');
    await expect
      .poll(() => phone.shares)
      .toEqual([expect.stringContaining('Tue 9 Mar at 10:00')]);
    expect(phone.taps).toBe(3);
    expect((await stored(olga))[1]).toMatchObject({
      memberId: marco.member.id,
      serviceIds: [full.id],
      start: instant('2027-03-09 10:00'),
    });
  });

  test("starts from the client's usual interval, at the nearest free time", async () => {
    const { openPhone, olga, marco, clients, book, instant } = await testCuts();
    let last;
    for (const day of ['2027-01-07', '2027-01-21']) {
      last = await book({
        barber: marco,
        client: clients.ben,
        at: `${day} 10:00`,
      });
      await olga.post('/payments', {
        appointmentId: last.id,
        memberId: marco.member.id,
        items: [{ serviceId: null, name: 'Fade', price: '15' }],
        discount: '0',
        tip: '0',
        method: 'cash',
      });
    }
    await book({
      barber: marco,
      client: clients.chris,
      at: '2027-02-18 10:00',
    });
    const phone = await openPhone({ as: marco });
    await phone.goto(`/book-again?id=${last.id}`);
    await phone.see('Thu 18 Feb at 10:00 is not free');
    expect(await phone.control('In 2 weeks').getAttribute('aria-checked')).toBe(
      'true',
    );
    await phone.see('Thu 18 Feb · 10:30–11:00');
    await phone.tap('In 1 week');
    await phone.tap('Save');
    await expect
      .poll(() => storedStarts(olga))
      .toContain(instant('2027-02-11 10:00'));
  });
});

describe('Find a time', () => {
  test('looks across barbers and parts of the day, tidy times first', async () => {
    const { openPhone, olga, marco, dee, clients, book, instant } =
      await testCuts();
    const away = (barber, end) =>
      olga.post('/absences', {
        memberId: barber.member.id,
        start: instant('2027-02-09'),
        end: instant(end),
      });
    await away(olga, '2027-06-01');
    await away(marco, '2027-04-20');
    await away(dee, '2027-03-02');
    await book({ barber: dee, client: clients.chris, at: '2027-03-02 18:00' });
    const phone = await openPhone({ as: olga });
    await phone.goto(`/book?memberId=${olga.member.id}`);
    await phone.tap('Find a time');
    await phone.see('Nothing free in 12 weeks');
    const choose = async (name) => {
      await phone.tap(/^Barber, /);
      await phone.tap(name);
    };
    await choose('Marco');
    await phone.control('Tue 20 Apr, 09:00').waitFor();
    await choose('Any barber');
    await phone.tap('Evening');
    await phone.tap('All 4 times on Tue 2 Mar');
    expect(await phone.control(/^Tue 2 Mar, /).allInnerTexts()).toEqual(
      ['17:00', '17:30', '18:30', '17:15'].map((time) => `${time}\nDee`),
    );
    expect(await phone.axe()).toEqual([]);

    await phone.tap('Tue 2 Mar, 17:30, Dee');
    await phone.tap(/^Ben/);
    await phone.tap('Save');
    await expect
      .poll(async () => (await stored(olga))[0])
      .toMatchObject({
        memberId: dee.member.id,
        start: instant('2027-03-02 17:30'),
      });
  });
});
