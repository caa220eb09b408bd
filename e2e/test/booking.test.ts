import { describe, expect, test } from 'vitest';
import {
  SEARCH,
  openSlot,
  pickTime,
  stopListening,
  stored,
  storedStarts,
} from '../src/booking';
import { centreOf } from '../src/finger';
import { testCuts } from '../src/world';

const ticked = (phone, name) =>
  phone.control(name).getAttribute('aria-checked');

describe('a new booking', () => {
  test('takes three taps for a returning client, and outlives a restart', async () => {
    const { openPhone, olga, marco, clients, beard, fade, instant, server } =
      await testCuts();
    await olga.patch(`/clients/${clients.alvaro.id}`, {
      favouriteServiceIds: [fade.id, beard.id],
      preferences: 'No. 2 on the sides',
    });
    const phone = await openPhone({ as: olga });
    await phone.tap('Book Marco at 10:00');
    await phone.see('Álvaro Núñez');
    expect(await phone.axe()).toEqual([]);
    await phone.tap(/^Álvaro/);
    await phone.see('No. 2 on the sides');
    await phone.see('Tue 9 Feb · 10:00–10:45 with Marco');
    await phone.see('$25.00');
    expect(await phone.axe()).toEqual([]);
    await phone.tap('Save');

    await phone.control(/Álvaro Núñez.*10:00–10:45/).waitFor();
    await expect
      .poll(() => phone.shares)
      .toEqual([expect.stringMatching(/Álvaro Núñez.*10:00 with Marco/)]);
    expect(phone.taps).toBe(3);

    await server.restart();
    expect(await stored(olga)).toMatchObject([
      {
        memberId: marco.member.id,
        start: instant('2027-02-09 10:00'),
        end: instant('2027-02-09 10:45'),
      },
    ]);
    const other = await openPhone({ as: marco });
    await other.see('Álvaro Núñez');
  });

  test('ends on the Agenda when it began on another tab, every time', async () => {
    const { openPhone, olga } = await testCuts();
    const phone = await openPhone({ as: olga });
    for (const name of ['Ben Carter', 'Chris Okafor']) {
      await phone.tap('Clients');
      await phone.tap(new RegExp(name));
      await phone.tap('Book');
      await phone.tap('Save');
      await phone.control(new RegExp(`${name}.*–`)).waitFor();
      await expect.poll(() => phone.page.url()).toMatch(/\/agenda$/);
    }
  });

  test('adds a new client from what was typed, in under six taps', async () => {
    const { openPhone, olga, marco } = await testCuts();
    const phone = await openPhone({ as: marco });
    await phone.tap('Book Marco at 10:00');
    await phone.tap(phone.field(SEARCH));
    await phone.page.keyboard.type("Sam  O'Brien");
    await phone.tap(/^Add “/);
    await phone.page.keyboard.type('212.555.0199');
    await phone.tap('Save');

    await phone
      .control(/Sam O'Brien.*10:00–10:30/)
      .first()
      .waitFor();
    await expect
      .poll(() => phone.shares)
      .toEqual([expect.stringMatching(/Sam O'Brien.*10:00/)]);
    expect(phone.taps).toBe(4);
    expect(await olga.list('/clients?q=brien')).toMatchObject([
      { name: "Sam O'Brien", phone: '+12125550199' },
    ]);
  });

  test('is made once by a double tap', async () => {
    const { openPhone, olga } = await testCuts();
    const phone = await openPhone({ as: olga });
    await phone.tap('Book Marco at 10:00');
    await phone.tap(/^Ben/);
    const { x, y } = await centreOf(phone.control('Save'));
    await phone.page.touchscreen.tap(x, y);
    await phone.page.touchscreen.tap(x, y);
    await expect.poll(() => phone.shares).toHaveLength(1);
    expect(await stored(olga)).toHaveLength(1);
    await phone.seeNo('Slot taken');
  });

  test('can be saved without a text', async () => {
    const { openPhone, olga } = await testCuts();
    const phone = await openPhone({ as: olga });
    await phone.tap('Book Marco at 10:00');
    await phone.tap(/^Ben/);
    await phone.tap('Save without a text');
    await phone.tap('Book Dee at 10:00');
    await phone.tap(/^Chris/);
    await phone.tap('Save');
    await expect
      .poll(() => phone.shares)
      .toEqual([expect.stringContaining('Chris')]);
    const skipped = (await stored(olga)).filter((row) => row.textSkipped);
    expect(skipped).toHaveLength(1);
  });

  test('starts at the first free time when no slot was tapped', async () => {
    const { openPhone, marco, clients, book, full } = await testCuts();
    await book({
      barber: marco,
      client: clients.ben,
      at: '2027-02-09 09:00',
      services: [full],
    });
    const phone = await openPhone({ as: marco });
    await phone.tap('Book');
    await phone.see('Tue 9 Feb · 10:00–11:00');
    expect(await ticked(phone, /^Full/)).toBe('true');
  });

  test('says what is missing, at the field', async () => {
    const { openPhone, olga } = await testCuts();
    const phone = await openPhone({ as: olga });
    await phone.tap('Book Marco at 10:00');
    await phone.tap(/^Fade/);
    await phone.fill('Notes', 'x'.repeat(501));
    await phone.tap('Save');
    await phone.see('Choose a client, or add a new one');
    await phone.see('Choose at least one service');
    await phone.see('Use at most 500 characters');
    expect(await phone.axe()).toEqual([]);

    await phone.tap(/^Ben/);
    await phone.tap(/^Beard/);
    await phone.fill('Notes', ' Bring the photo ');
    await phone.seeNo('Choose a');
    await phone.seeNo('Use at most');
    await phone.tap('Save');
    await expect
      .poll(() => stored(olga))
      .toMatchObject([{ notes: 'Bring the photo' }]);
  });

  test('in the past says so, and is saved', async () => {
    const { openPhone, olga, instant } = await testCuts({
      now: '2027-02-09 12:00',
    });
    const phone = await openPhone({ as: olga });
    await phone.tap('Book');
    await phone.tap(/^Ben/);
    await phone.seeNo('in the past');
    await pickTime(phone, '09:30');
    await phone.see('This time is in the past');
    await phone.tap('Save');
    await expect
      .poll(() => storedStarts(olga))
      .toEqual([instant('2027-02-09 09:30')]);
  });
});

describe('the client', () => {
  test('is found without accents, in any order, or by digits', async () => {
    const { openPhone, olga } = await testCuts();
    const phone = await openPhone({ as: olga });
    await phone.tap('Book');
    for (const typed of ['alvaro', 'NUNEZ', 'nunez alvaro', '555 0142']) {
      await phone.fill(SEARCH, typed);
      await phone.see(`Add “${typed}”`);
      expect(await phone.control(/555-01|No phone/).allInnerTexts()).toEqual([
        expect.stringContaining('Álvaro Núñez'),
      ]);
    }
  });

  test('may share a number, and a bad one loses nothing', async () => {
    const { openPhone, olga } = await testCuts();
    const phone = await openPhone({ as: olga });
    await phone.tap('Book Marco at 10:00');
    await phone.fill(SEARCH, 'Mateo Núñez (212) 555-0142');
    await phone.tap(/^Add “/);
    await phone.see('Álvaro Núñez has this number too');
    expect(await phone.axe()).toEqual([]);

    await phone.fill('Phone', 'abc');
    await phone.tap('Save');
    await phone.see('That is not a whole phone number');
    expect(await phone.field('Name').inputValue()).toBe('Mateo Núñez');
    expect(await olga.list('/clients')).toHaveLength(4);

    await phone.fill('Phone', '+1 (212) 555-0142');
    await phone.tap('Save');
    await expect.poll(() => olga.list('/clients?q=2125550142')).toHaveLength(2);
  });

  test('shows their no-shows, and a booking elsewhere only warns', async () => {
    const { openPhone, olga, marco, clients, book } = await testCuts();
    const missed = await book({
      barber: marco,
      client: clients.ben,
      at: '2027-02-02 10:00',
    });
    await olga.patch(`/appointments/${missed.id}`, { status: 'no_show' });
    await book({ barber: marco, client: clients.ben, at: '2027-02-09 11:00' });
    const phone = await openPhone({ as: olga });
    await phone.tap('Book Dee at 11:15');
    await phone.tap(/^Ben Carter \(212/);
    await phone.see('1 no-show');
    await phone.see('Ben Carter is also booked with Marco at 11:00–11:30');
    await phone.tap('Save');
    await expect.poll(() => stored(olga)).toHaveLength(3);
  });
});

describe('a taken slot', () => {
  test('is refused even to the owner, with the reason and the nearest times', async () => {
    const world = await testCuts();
    const { olga, marco, clients, full, instant } = world;
    await world.book({
      barber: marco,
      client: clients.ben,
      at: '2027-02-09 09:30',
      services: [full],
    });
    const phone = await world.openPhone({ as: olga });
    await phone.tap('Book Marco at 09:15');
    await phone.fill(SEARCH, 'Sam Cole');
    await phone.tap(/^Add “/);
    for (const service of [/^Full/, /^Fade/, /^Beard/])
      await phone.tap(service);
    await phone.tap('Save');
    await phone.see('Slot taken');
    await phone.see('Marco has Ben Carter at 09:30–10:30');
    expect(await phone.control('Book anyway').count()).toBe(0);
    expect(await phone.control('Book with Dee').count()).toBe(1);
    expect(await phone.axe()).toEqual([]);
    expect(await stored(olga)).toHaveLength(1);
    expect(await olga.list('/clients')).toHaveLength(4);

    await phone.tap('Tue 9 Feb, 10:30');
    await phone.seeNo('Slot taken');
    await phone.tap('Save');
    await expect
      .poll(async () => (await stored(olga))[1])
      .toMatchObject({
        start: instant('2027-02-09 10:30'),
        end: instant('2027-02-09 11:15'),
      });
  });

  test('that only the server knew of brings the form back intact', async () => {
    const { openPhone, olga, marco, clients, book } = await testCuts();
    const phone = await openPhone({ as: olga });
    await phone.tap('Book Marco at 10:00');
    await phone.fill(SEARCH, 'Sam Cole');
    await phone.tap(/^Add “/);
    await phone.fill('Phone', '212 555 0199');
    await phone.fill('Notes', 'Wedding');
    await stopListening(phone);
    await book({ barber: marco, client: clients.ben, at: '2027-02-09 10:00' });
    await phone.tap('Save');

    await phone.see('Marco has Ben Carter at 10:00–10:30');
    await phone.see('Slot taken');
    expect(await phone.field('Name').inputValue()).toBe('Sam Cole');
    expect(await phone.field('Phone').inputValue()).toBe('212 555 0199');
    expect(await phone.field('Notes').inputValue()).toBe('Wedding');
    expect(await stored(olga)).toHaveLength(1);
    expect(await olga.list('/clients')).toHaveLength(4);
    expect(phone.shares).toEqual([]);

    await phone.tap('Tue 9 Feb, 10:30');
    await phone.tap('Save');
    await expect
      .poll(() => phone.shares)
      .toEqual([expect.stringMatching(/Sam Cole.*10:30/)]);
    expect(await stored(olga)).toHaveLength(2);
  });

  test('is free again after a cancellation', async () => {
    const world = await testCuts();
    const { olga, marco, clients } = world;
    const first = await world.book({
      barber: marco,
      client: clients.ben,
      at: '2027-02-09 14:00',
    });
    await olga.patch(`/appointments/${first.id}`, { status: 'cancelled' });
    const phone = await world.openPhone({ as: marco });
    await openSlot(phone, world, marco, '2027-02-09 14:00');
    await phone.tap(/^Chris/);
    await phone.tap('Save');
    await expect
      .poll(async () => (await stored(olga)).map(({ status }) => status).sort())
      .toEqual(['booked', 'cancelled']);
  });

  test.each([
    ['2027-02-09 18:30', 'Marco works 09:00–19:00 that day'],
    ['2027-11-25 10:00', 'The shop is closed then (Thanksgiving)'],
  ])('at %s stops a barber, and the owner may override', async (at, reason) => {
    const world = await testCuts();
    const { olga, marco, instant } = world;
    await olga.post('/absences', {
      memberId: null,
      start: instant('2027-11-25'),
      end: instant('2027-11-26'),
      label: 'Thanksgiving',
    });
    for (const user of [marco, olga]) {
      const phone = await world.openPhone({ as: user });
      await openSlot(phone, world, marco, at);
      await phone.tap(/^Ben/);
      await phone.tap(/^Beard/);
      await phone.tap('Save');
      await phone.see('Slot taken');
      await phone.see(reason);
      expect(await stored(olga)).toEqual([]);
      if (user === olga) await phone.tap('Book anyway');
      else expect(await phone.control('Book anyway').count()).toBe(0);
    }
    await expect.poll(() => storedStarts(olga)).toEqual([instant(at)]);
  });
});
