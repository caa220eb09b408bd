/** Steps and readings that the tests of payments and reports share. */
import type { Payment } from '@barbershop/rules/records';
import type { Person } from '@barbershop/server/testing/test-cuts';
import type { Locator } from 'playwright-core';
import type { Phone } from './phone';

/** One Fade at `price`, in cash, through the API. */
export const pay = (
  barber: Person,
  price: string,
  extra?: object,
): Promise<Payment> =>
  barber.post('/payments', {
    memberId: barber.member.id,
    items: [{ name: 'Fade', price }],
    method: 'cash',
    ...extra,
  });

/** Waits for this figure in the Agenda's header. */
export const seeIncome = (phone: Phone, amount: string): Promise<void> =>
  phone.role('button', `Today's income, ${amount}`).waitFor();

/** Waits for a tile, such as "Average rating", to show this value. */
export const seeFigure = (
  phone: Phone,
  label: string,
  value: string,
): Promise<void> => phone.role('group', `${label}, ${value}`).waitFor();

/** Waits for this total on Reports. */
export const seeEarnings = (phone: Phone, amount: string): Promise<void> =>
  phone.page
    .getByTestId('earnings')
    .getByText(amount, { exact: true })
    .waitFor();

export const chart = (phone: Phone): Locator =>
  phone.role('group', 'Earnings chart');

/** The bars' names, such as "March, $15.00". */
export const barsOf = (phone: Phone): Promise<string[]> =>
  chart(phone)
    .getByRole('img')
    .evaluateAll((bars) => bars.map((bar) => bar.ariaLabel ?? ''));

/** The amount at the end of a text, in cents. */
export const centsIn = (text: string): number =>
  Number(text.slice(text.lastIndexOf('$')).replace(/\D/g, ''));
