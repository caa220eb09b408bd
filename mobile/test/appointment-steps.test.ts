import { stepsFor } from '@/src/lib/appointment-steps';

const at = (clock, day = '09') => `2027-02-${day}T${clock}:00.000Z`;

const stepsAt = (now, booking, extra = {}) =>
  stepsFor({
    booking: {
      start: at('10:00'),
      end: at('10:30'),
      reminderAt: at('10:00', '08'),
      ...booking,
    },
    actor: { id: 'marco', role: 'barber' },
    now: Date.parse(now),
    remindable: true,
    reminding: false,
    rebookable: true,
    unpaid: false,
    ...extra,
  });

test.each([
  ['booked', at('10:00', '02'), 'confirm'],
  ['confirmed', at('10:00', '02'), 'reschedule'],
  ['confirmed', at('12:00', '08'), 'remind'],
  ['booked', at('09:30'), 'checkIn'],
  ['confirmed', at('10:05'), 'checkIn'],
  ['booked', at('10:20'), 'charge'],
  ['checked_in', at('09:55'), 'charge'],
  ['no_show', at('10:20'), 'walkIn'],
  ['no_show', at('11:00'), 'bookAgain'],
  ['completed', at('11:00'), 'bookAgain'],
  ['cancelled', at('09:00'), 'bookAgain'],
])('%s at %s leads with %s', (status, now, main) => {
  const steps = stepsAt(now, { status });
  expect(steps.main).toBe(main);
  expect(steps.others).not.toContain(main);
});

test.each(['booked', 'confirmed', 'checked_in'])(
  'when %s, charging is one tap away at any hour',
  (status) => {
    for (const now of [at('10:00', '02'), at('09:59'), at('10:00', '20')]) {
      const { main, others } = stepsAt(now, { status });
      expect([main, ...others.slice(0, 3)]).toContain('charge');
    }
  },
);

test('a conflict, a reminder and a voided payment each take the lead', () => {
  const booked = { status: 'booked' };
  const now = at('09:30');
  expect(stepsAt(now, { ...booked, conflict: true }).main).toBe('reschedule');
  expect(stepsAt(now, booked, { reminding: true }).main).toBe('remind');
  expect(stepsAt(now, { status: 'completed' }, { unpaid: true }).main).toBe(
    'chargeAgain',
  );
});

test('a deleted client’s cancelled booking has no step left', () => {
  expect(
    stepsAt(at('09:00'), { status: 'cancelled' }, { rebookable: false }),
  ).toEqual({ main: undefined, others: [] });
});
