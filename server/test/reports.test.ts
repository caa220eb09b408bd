import { sumAmounts } from '@barbershop/rules/money';
import type {
  Appointment,
  Member,
  Payment,
  Service,
} from '@barbershop/rules/records';
import {
  buildReport,
  type Period,
  PERIODS,
  type Report,
  reportPeriod,
} from '@barbershop/rules/reports';
import { addDays, dayOf, dayStart, iso, MINUTE } from '@barbershop/rules/time';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTestCuts, type Person } from '../src/testing/test-cuts';
import { databases } from './support/databases';
import { testServer } from './support/server';

/** Each with a day in 2026 on which its clocks change. */
const ZONES = [
  ['America/New_York', '2026-11-01'],
  ['America/Santiago', '2026-09-06'],
  ['Australia/Lord_Howe', '2026-04-05'],
];

/** Sales crowd around midnights, where a wrong boundary would show. */
const salesAround = (changeDay: string) =>
  fc.record({
    day: fc
      .tuple(
        fc.constantFrom(changeDay, '2026-01-01', '2026-07-01', '2027-01-01'),
        fc.integer({ min: -2, max: 2 }),
      )
      .map(([day, shift]) => addDays(day, shift)),
    offset: fc.constantFrom(-60 * MINUTE, -1, 0, 30 * MINUTE, 150 * MINUTE),
    barber: fc.nat(2),
    items: fc.array(fc.tuple(fc.nat(4), fc.nat(9000)), {
      minLength: 1,
      maxLength: 3,
    }),
    tip: fc.nat(9).map(String),
    fate: fc.constantFrom(
      'paid',
      'paid',
      'walk-in',
      'voided',
      'no_show',
      'cancelled',
    ),
  });

describe.each(databases)('reports on $name', (database) => {
  it.each(ZONES)(
    'add up, and match the phone’s, in %s',
    async (zone, changeDay) => {
      const cuts = await createTestCuts(await testServer(database), {
        timeZone: zone,
      });
      const { olga, marco, dee, fade, beard, full, clients } = cuts;
      const sales = fc.sample(salesAround(changeDay), { seed: 7, numRuns: 80 });
      for (const { day, offset, barber, items, tip, fate } of sales) {
        const at = iso(dayStart(day, zone) + offset);
        const memberId = [olga, marco, dee][barber].member.id;
        const booked = await olga.send<Appointment>('POST', '/appointments', {
          memberId,
          clientId: clients.ben.id,
          serviceIds: [beard.id],
          start: at,
          overrideHours: true,
        });
        const appointmentId = fate === 'walk-in' ? undefined : booked.body.id;
        if (appointmentId && (fate === 'no_show' || fate === 'cancelled')) {
          await olga.patch(`/appointments/${appointmentId}`, { status: fate });
          continue;
        }
        const { id } = await olga.post<Payment>('/payments', {
          appointmentId,
          memberId,
          items: items.map(([kind, cents]) => ({
            serviceId: [fade, beard, full][kind]?.id,
            name: `Item ${kind}`,
            price: (cents / 100).toFixed(2),
          })),
          tip,
          method: 'cash',
          paidAt: at,
        });
        if (fate === 'voided')
          await olga.patch(`/payments/${id}`, { voided: true });
      }

      const members = await olga.list<Member>('/members');
      const services = await olga.list<Service>('/services');
      const read = (who: Person, period: Period, day: string) =>
        who.get<Report>(`/reports?period=${period}&date=${day}`);
      for (const who of [olga, marco]) {
        const records = {
          payments: await who.list<Payment>('/payments'),
          appointments: await who.list<Appointment>('/appointments'),
        };
        for (const period of PERIODS) {
          for (const day of [changeDay, '2026-01-01', '2026-12-31']) {
            expect(await read(who, period, day)).toEqual(
              buildReport(reportPeriod(period, day, zone), records, {
                currency: 'USD',
                forOwner: who === olga,
                serviceName: (id) =>
                  services.find((one) => one.id === id)?.name,
                barberName: (id) =>
                  members.find((one) => one.id === id)!.displayName,
              }),
            );
          }
        }
      }

      const parts = [
        ['year', 'month'],
        ['month', 'day'],
        ['week', 'day'],
      ] as const;
      for (const [whole, part] of parts) {
        const { earnings, bars } = await read(olga, whole, changeDay);
        const apart = await Promise.all(
          bars.map((bar) =>
            read(olga, part, dayOf(Date.parse(bar.start), zone)),
          ),
        );
        const amounts = apart.map((report) => report.earnings);
        expect(amounts).toEqual(bars.map((bar) => bar.earnings));
        expect(sumAmounts(amounts, 'USD')).toBe(earnings);
        expect(earnings).not.toBe('0.00');
      }
    },
  );
});
