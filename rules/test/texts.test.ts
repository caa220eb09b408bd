import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  changeAppointment,
  createAppointment,
  withStatus,
} from '../src/appointments';
import { DEFAULT_TEMPLATES, messageFor } from '../src/messages';
import { plainPunctuation, smsSize } from '../src/sms';
import { owedText, textIsTrue } from '../src/texts';
import { at, ms, scene, shop } from './support';

const EVE = ms('2027-02-08 12:00');
const booked = createAppointment(
  {
    id: 'visit',
    clientId: 'ana',
    memberId: 'marco',
    serviceIds: ['fade'],
    start: at('2027-02-09 10:00'),
  },
  scene(),
);
const after = (booking, patch) =>
  changeAppointment(booking, patch, scene()).next;
const texted = after(booked, { confirmationSentAt: at('2027-02-01 12:00') });

describe('the text that is owed', () => {
  test('is the confirmation, until it is shared or skipped', () => {
    expect(owedText(booked, EVE)).toBe('confirmation');
    expect(owedText(texted, EVE)).toBeNull();
    expect(owedText(after(booked, { textSkipped: true }), EVE)).toBeNull();
  });

  test('comes back after a move, also for a confirmed booking', () => {
    const confirmed = after(texted, { status: 'confirmed' });
    const moved = after(confirmed, { start: at('2027-02-09 09:30') });
    expect(owedText(moved, EVE)).toBe('confirmation');
  });

  test('is the cancellation, whatever became of the confirmation', () => {
    const skipped = after(booked, { textSkipped: true });
    for (const booking of [booked, texted, skipped]) {
      const cancelled = after(booking, { status: 'cancelled' });
      expect(owedText(cancelled, EVE)).toBe('cancellation');
      expect(textIsTrue('reminder', cancelled)).toBe(false);
    }
    const quietly = after(texted, { status: 'cancelled', textSkipped: true });
    expect(owedText(quietly, EVE)).toBeNull();
  });

  test('is none for a conflict, a client who is here, or the past', () => {
    expect(owedText({ ...booked, conflict: true }, EVE)).toBeNull();
    expect(owedText(withStatus(booked, 'checked_in', scene()), EVE)).toBeNull();
    expect(owedText(booked, ms('2027-02-09 10:00'))).toBeNull();
  });
});

describe('SMS parts', () => {
  test.each([
    ['', 0],
    ['a'.repeat(160), 1],
    ['a'.repeat(161), 2],
    ['a'.repeat(306), 2],
    ['a'.repeat(307), 3],
    ['é'.repeat(160), 1],
    ['€'.repeat(80), 1],
    ['€'.repeat(81), 2],
    [`${'a'.repeat(152)}€${'a'.repeat(152)}`, 3],
    ['á'.repeat(70), 1],
    ['á'.repeat(71), 2],
    [`${'a'.repeat(137)}–`, 3],
    ['💈'.repeat(35), 1],
    ['💈'.repeat(36), 2],
  ])('row %#', (text, parts) => {
    expect(smsSize(text).parts).toBe(parts);
  });

  test('each default text is one part', () => {
    const visit = { start: ms('2027-02-09 10:00'), barber: 'Marco' };
    for (const template of Object.values(DEFAULT_TEMPLATES)) {
      const text = messageFor(
        template,
        { ...shop, hourCycle: 'h12' },
        'Ben Carter',
        [visit],
      );
      expect(smsSize(text)).toMatchObject({ parts: 1, costly: [] });
    }
  });

  test('plain punctuation removes what a keyboard put in', () => {
    const typed = 'We’re “open” 9–5…';
    expect(smsSize(typed).costly).toEqual(['’', '“', '”', '–', '…']);
    expect(plainPunctuation(typed)).toBe(`We're "open" 9-5...`);
  });

  test('a longer text never takes fewer parts', () => {
    const text = fc.string({
      unit: fc.constantFrom('a', '€', 'ł', '💈', ' '),
      maxLength: 400,
      size: 'max',
    });
    fc.assert(
      fc.property(text, text, (head, tail) => {
        expect(smsSize(head + tail).parts).toBeGreaterThanOrEqual(
          smsSize(head).parts,
        );
      }),
    );
  });
});
