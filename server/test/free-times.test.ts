import { freeTimes, GRID } from '@barbershop/rules/free-times';
import type {
  Absence,
  Appointment,
  Member,
  Shop,
} from '@barbershop/rules/records';
import {
  clockFrom,
  daySpan,
  iso,
  MINUTE,
  weekdayOf,
} from '@barbershop/rules/time';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { databases } from './support/databases';
import { testShop } from './support/server';

const fiveMinutes = fc.nat(287).map((step) => step * 5);
const periods = fc.array(
  fc.record({
    open: fiveMinutes.map(clockFrom),
    close: fiveMinutes.map(clockFrom),
  }),
  { minLength: 1, maxLength: 2 },
);

const days = fc.record({
  // The clocks go forward on the first.
  day: fc.constantFrom('2027-03-14', '2027-03-16'),
  shopHours: periods,
  ownHours: fc.option(periods, { freq: 2 }),
  absence: fc.tuple(fiveMinutes, fc.integer({ min: 5, max: 180 })),
  bookings: fc.array(fiveMinutes, { maxLength: 8 }),
  long: fc.boolean(),
});

describe.each(databases)('free times on $name', (database) => {
  it('are exactly the starts that the server accepts', async () => {
    const { shop, olga, marco, fade, beard, full, clients } =
      await testShop(database);
    const memberId = marco.member.id;
    const book = (start: number, serviceIds: string[], overrideHours = false) =>
      olga.send<Appointment>('POST', '/appointments', {
        memberId,
        clientId: clients.ben.id,
        serviceIds,
        start: iso(start),
        overrideHours,
      });
    const cancel = ({ id }: Appointment) =>
      olga.patch(`/appointments/${id}`, { status: 'cancelled' });
    let accepted = 0;

    const property = fc.asyncProperty(days, async (plan) => {
      const range = daySpan(plan.day, shop.timeZone);
      const at = (minutes: number) => range.start + minutes * MINUTE;
      const weekday = weekdayOf(plan.day);
      const [from, length] = plan.absence;
      const diary = {
        shop: await olga.patch<Shop>(`/shops/${shop.id}`, {
          openingHours: { [weekday]: plan.shopHours, 1: plan.shopHours },
        }),
        member: await olga.patch<Member>(`/members/${memberId}`, {
          workingHours: plan.ownHours && { [weekday]: plan.ownHours },
        }),
        absences: [
          await olga.post<Absence>('/absences', {
            memberId,
            start: iso(at(from)),
            end: iso(at(from + length)),
          }),
        ],
        appointments: [] as Appointment[],
      };
      for (const minutes of plan.bookings) {
        const { status, body } = await book(at(minutes), [fade.id], true);
        if (status === 201) diary.appointments.push(body);
      }

      const serviceIds = plan.long ? [full.id, beard.id] : [beard.id];
      const wish = { range, minutes: plan.long ? 75 : 15 };
      const offered = freeTimes(diary, wish).map(({ start }) => start);
      const tried = new Set(offered);
      for (let start = range.start; start < range.end; start += GRID)
        tried.add(start);
      for (const start of tried) {
        const { status, body } = await book(start, serviceIds);
        expect(status, iso(start)).toBe(offered.includes(start) ? 201 : 409);
        if (status === 201) await cancel(body);
      }
      accepted += offered.length;

      for (const booking of diary.appointments) await cancel(booking);
      await olga.delete(`/absences/${diary.absences[0].id}`);
    });
    await fc.assert(property, { seed: 3, numRuns: 6, endOnFailure: true });
    expect(accepted).toBeGreaterThan(20);
  });
});
