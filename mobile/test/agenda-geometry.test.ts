import { slotProblem } from '@barbershop/rules/availability';
import { DEFAULT_HOURS } from '@barbershop/rules/hours';
import type {
  Absence,
  Appointment,
  Member,
  Shop,
} from '@barbershop/rules/records';
import {
  HOUR,
  MINUTE,
  clockOf,
  instantFrom,
  iso,
  overlaps,
  type Span,
} from '@barbershop/rules/time';
import fc from 'fast-check';
import { bookingsWithin } from '@/src/lib/agenda/bookings';
import {
  DOCK_ROOM,
  bandOf,
  boxOf,
  rowsGrid,
  timeAt,
  offsetOf,
  timelineGrid,
} from '@/src/lib/agenda/grid';
import { hitAt } from '@/src/lib/agenda/hit';
import { loadOf } from '@/src/lib/agenda/load';
import {
  freeFrom,
  leadInto,
  planDay,
  type DaySource,
} from '@/src/lib/agenda/plan';
import { shows, sightAt, towardLane, towardTime } from '@/src/lib/agenda/sight';
import { slotsIn } from '@/src/lib/agenda/slots';
import { edgeSpeed, snapStart } from '@/src/lib/agenda/snap';
import { stack } from '@/src/lib/agenda/stack';
import { clockSpan } from '@/src/lib/agenda/week';
import { hoursIn } from '@/src/lib/agenda/window';

const ZONE = 'America/New_York';
const TUESDAY = '2027-02-09';
const PHONE = { width: 390, height: 669 };
const CORNER = { x: 0, y: 0 };
const SEEDED = { seed: 7, numRuns: 60 };

const at = (clock: string, day = TUESDAY) => instantFrom(day, clock, ZONE);
const span = (from: string, to: string) => ({ start: at(from), end: at(to) });
const read = ({ start, end }: Span) =>
  `${clockOf(start, ZONE)}-${clockOf(end, ZONE)}`;

const barber = (id: string, fields: Partial<Member> = {}) =>
  ({
    id,
    active: true,
    bookable: true,
    workingHours: null,
    ...fields,
  }) as Member;
const [marco, dee] = [barber('marco'), barber('dee')];

const booking = (
  start: number,
  minutes = 30,
  fields: Partial<Appointment> = {},
) =>
  ({
    id: `${start} ${minutes}`,
    memberId: 'marco',
    start: iso(start),
    end: iso(start + minutes * MINUTE),
    status: 'booked',
    conflict: false,
    ...fields,
  }) as Appointment;

const absence = (memberId: string | null, start: number, end: number) =>
  ({
    id: `${memberId}`,
    memberId,
    start: iso(start),
    end: iso(end),
  }) as Absence;

function source({
  hours = DEFAULT_HOURS,
  team = [marco, dee],
  ...rest
}: Partial<DaySource> & {
  hours?: Shop['openingHours'];
  team?: Member[];
} = {}): DaySource {
  return {
    shop: { timeZone: ZONE, openingHours: hours } as Shop,
    members: new Map(team.map((member) => [member.id, member])),
    barbers: team.filter(({ active, bookable }) => active && bookable),
    bookings: [],
    absences: [],
    ...rest,
  };
}

describe("a day's window", () => {
  test('covers the opening hours, and grows for a booking outside them', () => {
    expect(read(planDay(source(), TUESDAY).window)).toBe('08:30-19:30');
    const bookings = [booking(at('06:45')), booking(at('20:50'))];
    expect(read(planDay(source({ bookings }), TUESDAY).window)).toBe(
      '05:30-22:30',
    );
  });

  test('runs past midnight, and the next day starts with those hours', () => {
    const hours = { 2: [{ open: '18:00', close: '02:00' }] };
    const late = source({
      hours,
      bookings: [booking(at('01:00', '2027-02-10'))],
    });
    const [tuesday, wednesday] = [
      planDay(late, TUESDAY),
      planDay(late, '2027-02-10'),
    ];
    expect(tuesday.lanes[0]!.free.map(read)).toEqual([
      '18:00-01:00',
      '01:30-02:00',
    ]);
    expect(wednesday.lanes[0]!.free.map(read)).toEqual([
      '00:00-01:00',
      '01:30-02:00',
    ]);
  });

  test('of a closed day is all shade', () => {
    const { window, lanes } = planDay(source(), '2027-02-14');
    expect(lanes[0]).toMatchObject({
      shades: [{ ...window, kind: 'closed' }],
      free: [],
    });
  });

  test.each([
    ['2027-03-14', ['00:00', '01:00', '03:00', '04:00']],
    ['2027-11-07', ['00:00', '01:00', '01:00', '02:00', '03:00', '04:00']],
  ])('follows the clock change on %s', (day, labels) => {
    const { window } = planDay(
      source({ hours: { 0: [{ open: '00:00', close: '04:00' }] } }),
      day,
    );
    expect(hoursIn(window, ZONE).map((hour) => clockOf(hour, ZONE))).toEqual(
      labels,
    );
    expect(clockSpan(window, day, ZONE)).toEqual({ start: 0, end: 270 });
  });

  test('keeps to whole hours in a zone that is 45 minutes off', () => {
    const timeZone = 'Asia/Kathmandu';
    const { window } = planDay(
      { ...source(), shop: { ...source().shop, timeZone } },
      TUESDAY,
    );
    expect(clockOf(hoursIn(window, timeZone)[0]!, timeZone)).toBe('09:00');
  });
});

describe('lanes', () => {
  test('a former barber has one only on a day with their bookings, and no free time', () => {
    const team = [marco, barber('dee', { active: false })];
    const left = source({
      team,
      bookings: [booking(at('10:00'), 30, { memberId: 'dee' })],
    });
    expect(planDay(left, '2027-02-10').lanes).toHaveLength(1);
    expect(planDay(left, TUESDAY).lanes[1]).toMatchObject({
      takesBookings: false,
      free: [],
      overtime: [],
    });
  });

  test('a break is told from time not worked', () => {
    const workingHours = {
      2: [
        { open: '10:00', close: '13:00' },
        { open: '14:00', close: '19:00' },
      ],
    };
    const [lane] = planDay(
      source({ team: [barber('marco', { workingHours })] }),
      TUESDAY,
    ).lanes;
    expect(lane!.shades.map((shade) => `${shade.kind} ${read(shade)}`)).toEqual(
      [
        'closed 08:30-09:00',
        'closed 19:00-19:30',
        'off 09:00-10:00',
        'break 13:00-14:00',
      ],
    );
  });

  test("a closure is on every lane, around a barber's own absence", () => {
    const absences = [
      absence(null, at('12:00'), at('12:00', '2027-02-11')),
      absence('dee', at('13:00'), at('14:00')),
    ];
    expect(
      planDay(source({ absences }), TUESDAY).lanes.map(({ away }) =>
        away.map(read),
      ),
    ).toEqual([['12:00-19:30'], ['13:00-14:00', '12:00-13:00', '14:00-19:30']]);
  });

  test('a conflict lies beside the booking that won; a cancelled one is not drawn', () => {
    const bookings = [
      booking(at('09:45'), 30, { conflict: true }),
      booking(at('10:00')),
      booking(at('10:30')),
      booking(at('12:00'), 30, { status: 'cancelled' }),
    ];
    const { lanes, cancelled } = planDay(source({ bookings }), TUESDAY);
    expect(
      lanes[0]!.blocks.map(({ track, tracks }) => [track, tracks]),
    ).toEqual([
      [1, 2],
      [0, 2],
      [0, 1],
    ]);
    expect(lanes[0]!.free.map(read)).toEqual(['09:00-10:00', '11:00-19:00']);
    expect(freeFrom(lanes[0]!, at('11:22')).map(read)).toEqual(['11:25-19:00']);
    expect(cancelled).toEqual([bookings[3]]);
  });

  const spans = fc.array(
    fc
      .record({ from: fc.nat(130), length: fc.integer({ min: 1, max: 18 }) })
      .map(({ from, length }) => {
        const start = at('08:30') + from * 5 * MINUTE;
        return { start, end: start + length * 5 * MINUTE };
      }),
    { maxLength: 10 },
  );

  test('no block ever hides another', () => {
    const grid = timelineGrid(span('08:00', '22:00'), 390, 1);
    fc.assert(
      fc.property(spans, (wanted) => {
        const placed = stack(wanted);
        const sides = placed
          .map((item) => boxOf(grid, 0, item))
          .map(({ left, width }) => ({
            start: left,
            end: left + width - 0.01,
          }));
        expect(placed).toHaveLength(wanted.length);
        placed.forEach((a, i) =>
          placed
            .slice(0, i)
            .forEach((b, j) =>
              expect(overlaps(a, b) && overlaps(sides[i]!, sides[j]!)).toBe(
                false,
              ),
            ),
        );
      }),
      SEEDED,
    );
  });

  test('the rules accept every free slot', () => {
    fc.assert(
      fc.property(spans, spans, (booked, away) => {
        const day = source({
          bookings: booked.map(({ start, end }) =>
            booking(start, (end - start) / MINUTE),
          ),
          absences: away.map(({ start, end }) => absence('marco', start, end)),
        });
        const diary = { ...day, member: marco, appointments: day.bookings };
        const slots = planDay(day, TUESDAY).lanes[0]!.free.flatMap(slotsIn);
        expect(slots.filter((slot) => slotProblem(diary, slot))).toEqual([]);
      }),
      SEEDED,
    );
  });
});

test.each([
  ['10:00', '10:30', ['10:00-10:15', '10:15-10:30']],
  ['10:20', '10:45', ['10:20-10:30', '10:30-10:45']],
  ['10:25', '11:05', ['10:25-10:45', '10:45-11:05']],
  ['10:10', '10:15', ['10:10-10:15']],
])(
  'free time from %s to %s is cut at quarter hours, without slivers',
  (from, to, slots) => {
    expect(slotsIn(span(from, to)).map(read)).toEqual(slots);
  },
);

describe('the grid', () => {
  const plan = planDay(
    source({ bookings: [booking(at('10:40'), 60, { memberId: 'dee' })] }),
    TUESDAY,
  );
  const grid = rowsGrid(plan.window, 5, PHONE, 1);

  test('fits five rows on a phone, and a quarter hour under a thumb', () => {
    expect(grid.content.height).toBeLessThan(PHONE.height);
    expect(boxOf(grid, 0, span('10:00', '10:15')).width).toBe(44);
    expect(rowsGrid(plan.window, 5, PHONE, 2).hourSize).toBe(2 * grid.hourSize);
  });

  test.each([grid, timelineGrid(plan.window, 390, 1)])(
    'turns points back into time',
    (each) => {
      expect(timeAt(each, offsetOf(each, at('13:05')))).toBeCloseTo(
        at('13:05'),
        1,
      );
    },
  );

  test('finds what is under a finger', () => {
    const { left, top } = boxOf(grid, 1, span('10:40', '11:40'));
    expect(
      read(hitAt(grid, plan.lanes, { x: left + 5, y: top + 5 }).block!),
    ).toBe('10:40-11:40');
    expect(
      read(hitAt(grid, plan.lanes, { x: left - 5, y: top + 5 }).slot!),
    ).toBe('10:30-10:40');
  });

  test('opens with the client who is in the chair, and stops at the ends', () => {
    expect(leadInto(plan, at('11:20'))).toBe(at('10:40'));
    const from = (clock) =>
      sightAt(grid, PHONE, towardTime(grid, CORNER, at(clock)));
    expect(from('03:00').start).toBe(plan.window.start);
    expect(from('23:00').end).toBeCloseTo(plan.window.end, 1);
  });

  describe('with more rows than fit', () => {
    const tall = rowsGrid(plan.window, 15, PHONE, 1);
    const lanes = fc.integer({ min: 0, max: 14 });
    const corners = fc.record({ x: fc.nat(2500), y: fc.nat(2000) });

    test('has in sight every block that the screen touches, and none far from it', () => {
      fc.assert(
        fc.property(corners, lanes, fc.nat(40), (wanted, lane, quarter) => {
          const start = plan.window.start + quarter * 15 * MINUTE;
          const block = { start, end: start + HOUR };
          const sight = sightAt(tall, PHONE, wanted);
          const { left, top, width, height } = boxOf(tall, lane, block);
          const { x, y } = sight.corner;
          const away = Math.max(
            x - left - width,
            left - x - PHONE.width,
            y - top - height,
            top - y - PHONE.height,
          );
          fc.pre(away < 0 || away > tall.gutter);
          expect(shows(sight, lane, block)).toBe(away < 0);
        }),
        { ...SEEDED, numRuns: 400 },
      );
    });

    test('brings any row between the ruler and the Book button', () => {
      fc.assert(
        fc.property(corners, lanes, (from, lane) => {
          const wanted = towardLane(tall, PHONE, from, lane);
          const { y } = sightAt(tall, PHONE, wanted).corner;
          const { top, height } = bandOf(tall, lane);
          expect(top).toBeGreaterThanOrEqual(y);
          expect(top + height).toBeLessThanOrEqual(
            y + PHONE.height - DOCK_ROOM,
          );
        }),
        SEEDED,
      );
      expect(towardLane(tall, PHONE, CORNER, 2)).toEqual(CORNER);
    });
  });
});

test.each([
  ['12:02', '12:00'],
  ['12:03', '12:05'],
  ['10:40', '10:37'],
  ['09:34', '09:37'],
  ['06:00', '08:30'],
  ['23:00', '19:00'],
])('a drag to %s snaps to %s', (wanted, landed) => {
  expect(
    snapStart(
      at(wanted),
      30 * MINUTE,
      [span('10:07', '10:37')],
      span('08:30', '19:30'),
    ),
  ).toBe(at(landed));
});

test('only the edges scroll, and faster further in', () => {
  expect(edgeSpeed(195, 390)).toBe(0);
  expect(edgeSpeed(385, 390)).toBeGreaterThan(edgeSpeed(360, 390));
  expect(edgeSpeed(5, 390)).toBe(-edgeSpeed(385, 390));
});

test("a day's load leaves out absences, and counts what is unfinished", () => {
  const day = source({
    absences: [absence('dee', at('00:00'), at('23:00'))],
    bookings: [
      booking(at('09:00'), 120, { status: 'completed' }),
      booking(at('12:00'), 180),
      booking(at('16:00'), 60, { status: 'cancelled' }),
    ],
  });
  expect(loadOf(day, TUESDAY)).toEqual({ fullness: 0.5, bookings: 2, open: 1 });
  expect(loadOf({ ...day, onlyId: 'dee' }, TUESDAY)).toEqual({
    fullness: null,
    bookings: 0,
    open: 0,
  });
});

test('the date index finds a booking once, from any day that it touches', () => {
  const long = booking(at('18:00'), 50 * 60);
  const table = new Map(
    [long, booking(at('09:00'))].map((row) => [row.id, row]),
  );
  expect(
    bookingsWithin(table, { start: at('12:00'), end: at('12:00') + 90 * HOUR }),
  ).toEqual([long]);
  expect(
    bookingsWithin(table, {
      start: at('09:00', '2027-02-11'),
      end: at('10:00', '2027-02-11'),
    }),
  ).toEqual([long]);
  expect(bookingsWithin(table, span('09:30', '18:00'))).toEqual([]);
});
