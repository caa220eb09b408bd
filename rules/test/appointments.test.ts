import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  changeAppointment,
  createAppointment,
  undoAppointment,
  withStatus,
} from '../src/appointments';
import { slotProblem } from '../src/availability';
import { usualWeeks } from '../src/clients';
import { freeTimes } from '../src/free-times';
import { mergeFields } from '../src/merge';
import { createCharge } from '../src/payments';
import { DAY, HOUR, MINUTE, clockOf, spanOf } from '../src/time';
import { at, marco, ms, scene, shop } from './support';

const book = (wall, serviceIds = ['fade']) =>
  createAppointment(
    {
      id: wall,
      clientId: 'ana',
      memberId: 'marco',
      serviceIds,
      start: at(wall),
    },
    scene(),
  );
const diary = (appointments) => ({
  shop,
  member: { id: 'marco', workingHours: null },
  absences: [],
  appointments,
});
const ten = book('2027-02-09 10:00');

describe('slots', () => {
  const day = diary([book('2027-02-09 09:30', ['full'])]);

  test.each([
    ['09:15', ['fade', 'beard'], 'overlap'],
    ['09:00', ['fade'], null],
    ['10:30', ['fade'], null],
    ['18:30', ['fade', 'beard'], 'outside_hours'],
    ['18:30', ['fade'], null],
  ])('%s %s: %s', (clock, services, problem) => {
    const slot = spanOf(book(`2027-02-09 ${clock}`, services));
    expect(slotProblem(day, slot)).toBe(problem);
    expect(slotProblem(day, slot, true)).toBe(
      problem === 'overlap' ? problem : null,
    );
  });

  test('a time that leaves a scrap of a gap is not tidy', () => {
    const range = {
      start: ms('2027-02-09 09:00'),
      end: ms('2027-02-09 11:15'),
    };
    const times = freeTimes(day, { range, minutes: 30 });
    expect(
      times.map(
        ({ start, tidy }) => `${clockOf(start, shop.timeZone)} ${tidy}`,
      ),
    ).toEqual(['09:00 true', '10:30 true', '10:45 false', '11:00 true']);
  });
});

describe('changes', () => {
  test('a move keeps length and status, and owes a new text and reminder', () => {
    const texted = {
      ...ten,
      status: 'confirmed',
      confirmationSentAt: ten.updatedAt,
      reminderSent: true,
    };
    const longer = scene({ service: () => ({ durationMin: 45 }) });
    expect(
      changeAppointment(texted, { start: at('2027-02-09 09:30') }, longer).next,
    ).toMatchObject({
      end: ten.start,
      status: 'confirmed',
      confirmationSentAt: null,
      reminderSent: false,
      reminderAt: at('2027-02-08 09:30'),
    });
  });

  test('a text that named another time does not count', () => {
    const mark = (start) => ({
      confirmationSentAt: ten.updatedAt,
      sharedFor: { start, memberId: 'marco' },
    });
    expect(
      changeAppointment(ten, mark(ten.end), scene()).next.confirmationSentAt,
    ).toBeNull();
    expect(
      changeAppointment(ten, mark(ten.start), scene()).next.confirmationSentAt,
    ).toBe(ten.updatedAt);
  });

  test('no-show waits for the start, and only the owner undoes it, within a day', () => {
    const start = Date.parse(ten.start);
    const mark = (now) =>
      changeAppointment(
        { ...ten, status: 'confirmed' },
        { status: 'no_show' },
        scene({ now }),
      ).next;
    expect(() => mark(start - 10 * MINUTE)).toThrow(/after the start/);
    expect(
      undoAppointment(mark(start), scene({ now: start + DAY })).status,
    ).toBe('confirmed');
    expect(() =>
      undoAppointment(mark(start), scene({ now: start + DAY + 1 })),
    ).toThrow(/24 hours/);
    expect(() =>
      undoAppointment(mark(start), scene({ now: start, actor: marco })),
    ).toThrow(/owner/);
  });

  test('a cancelled appointment takes notes and nothing else', () => {
    const cancelled = withStatus(ten, 'cancelled', scene());
    expect(
      changeAppointment(cancelled, { notes: 'Ill' }, scene()).next.notes,
    ).toBe('Ill');
    expect(() =>
      changeAppointment(cancelled, { start: ten.end }, scene()),
    ).toThrow(/cancelled/);
  });

  test('the latest edit of each field wins, in whatever order they arrive', () => {
    const edit = fc.record({
      at: fc.nat(),
      field: fc.constantFrom('name', 'phone', 'preferences'),
    });
    fc.assert(
      fc.property(
        fc.uniqueArray(edit, { selector: (one) => one.at }),
        (edits) => {
          const apply = (ordered) =>
            ordered.reduce(
              ({ row, times }, one) => {
                const merged = mergeFields(
                  'clients',
                  { [one.field]: one.at },
                  one.at,
                  times,
                );
                return { row: { ...row, ...merged.won }, times: merged.times };
              },
              { row: {}, times: {} },
            ).row;
          expect(apply(edits)).toEqual(
            apply([...edits].sort((a, b) => a.at - b.at)),
          );
        },
      ),
    );
  });
});

describe('charges', () => {
  const input = {
    id: 'p',
    appointmentId: ten.id,
    memberId: 'marco',
    method: 'cash',
    discount: '2',
    tip: '3,00',
    items: [{ serviceId: 'fade', name: 'Fade', price: '15.00' }],
    rating: { stars: 5 },
  };

  test('a charge completes and rates', () => {
    expect(
      createCharge(input, { appointment: ten, paid: false }, scene()),
    ).toMatchObject({
      payment: { total: '16.00', clientId: 'ana' },
      appointment: { status: 'completed' },
      rating: { stars: 5 },
    });
    expect(() =>
      createCharge(
        { ...input, discount: '15.01' },
        { appointment: ten, paid: false },
        scene(),
      ),
    ).toThrow(/discount/);
  });

  test('late money is kept, and revives nothing', () => {
    const charged = {
      appointment: withStatus(ten, 'cancelled', scene()),
      paid: false,
    };
    expect(() => createCharge(input, charged, scene())).toThrow(/cancelled/);
    expect(createCharge(input, charged, scene({ late: true }))).toMatchObject({
      payment: { total: '16.00', appointmentId: ten.id },
      appointment: null,
      rating: null,
    });
  });
});

test('one long break does not change a usual interval', () => {
  expect(
    usualWeeks(
      [0, 21, 42, 140, 161].map((days) => days * DAY + (days * HOUR) / 40),
    ),
  ).toBe(3);
  expect(usualWeeks([0])).toBeNull();
});
