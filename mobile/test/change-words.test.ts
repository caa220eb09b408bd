import { iso } from '@barbershop/rules/time';
import { changeWords, paymentWords } from '@/src/lib/change-words';
import { at, bookWith, booking } from './support/reminder-book';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
}));

const book = {
  ...bookWith([booking('ten', at('10:00'))]),
  members: new Map([['marco', { displayName: 'Marco' }]]),
  absences: new Map(),
  payments: new Map([['paid', { total: '16.00', paidAt: iso(at('10:30')) }]]),
};
const start = iso(at('11:00'));
const ten = { table: 'appointments', id: 'ten' };
const sale = {
  items: [{ name: 'Fade', price: '15.00' }],
  discount: '2.00',
  tip: '3.00',
  method: 'cash',
};
const SALE = 'Fade $15.00 | Discount $2.00 | Tip $3.00 | Cash';

test.each([
  [
    'Book Ben for Tue 9 Feb, 11:00 | Fade | Marco | {{count}} & co',
    {
      table: 'appointments',
      id: 'new',
      create: {
        clientId: 'ben',
        memberId: 'marco',
        serviceIds: ['fade'],
        start,
        notes: '{{count}} & co',
      },
    },
  ],
  ['Move Ben to Tue 9 Feb, 11:00', { ...ten, patch: { start } }],
  [
    'Move a client to Tue 9 Feb, 11:00',
    { ...ten, id: 'unseen', patch: { start } },
  ],
  [
    'Mark Ben as “No-show” | Tue 9 Feb, 10:00',
    { ...ten, patch: { status: 'no_show' } },
  ],
  [
    'Undo “Checked in” for Ben | Tue 9 Feb, 10:00',
    { ...ten, undo: 'checked_in' },
  ],
  [
    'Edit the appointment of Ben | Tue 9 Feb, 10:00 | Fringe',
    { ...ten, patch: { notes: 'Fringe' } },
  ],
  [
    `Charge Ben $16.00 | ${SALE}`,
    { table: 'payments', id: 'new', create: { ...sale, appointmentId: 'ten' } },
  ],
  [
    `Walk-in sale of $16.00 | ${SALE}`,
    { table: 'payments', id: 'new', create: sale },
  ],
  [
    'Void a payment | $16.00 | Tue 9 Feb, 10:30',
    { table: 'payments', id: 'paid', patch: { voided: true } },
  ],
  [
    'Add the client O’Brien | +12125550199',
    {
      table: 'clients',
      id: 'new',
      create: { name: 'O’Brien', phone: '+12125550199' },
    },
  ],
  [
    'Edit the client Ben | Benny',
    { table: 'clients', id: 'ben', patch: { name: 'Benny' } },
  ],
  [
    'Edit the service Fade | $18.00',
    { table: 'services', id: 'fade', patch: { price: '18.00' } },
  ],
  [
    'Add time off | Tue 9 Feb, 11:00 – Tue 9 Feb, 12:00',
    { table: 'absences', id: 'new', create: { start, end: iso(at('12:00')) } },
  ],
  ['Remove the barber Marco', { table: 'members', id: 'marco', remove: true }],
  ['Change the shop’s settings', { table: 'shops', id: 'shop', patch: {} }],
])('%s', (expected, change) => {
  const { what, details } = changeWords(book, change);
  expect([what, ...details].join(' | ')).toBe(expected);
});

test('a payment is still readable once the shop’s copy is gone', () => {
  expect(paymentWords(null, sale)).toEqual({
    what: 'Payment',
    details: ['Fade 15.00', 'Discount 2.00', 'Tip 3.00', 'Cash'],
  });
});
