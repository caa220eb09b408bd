import type { Absence } from '@barbershop/rules/records';
import { Refusal, invalid } from '@barbershop/rules/refusal';
import { newAbsence } from '@barbershop/rules/schemas/appointments';
import { day as daySchema } from '@barbershop/rules/schemas/fields';
import { GRID } from '@barbershop/rules/free-times';
import { HOUR, dayOf, iso, spanOf } from '@barbershop/rules/time';
import type { Book } from '@barbershop/sync/book';
import { differences } from '@barbershop/sync/change';
import { router } from 'expo-router';
import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useHoldTexts } from '@/src/hooks/texts/useHoldTexts';
import { useBook } from '@/src/hooks/useBook';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useNow } from '@/src/hooks/useNow';
import { useZodForm } from '@/src/hooks/useZodForm';
import { t } from '@/src/i18n';
import {
  periodOf,
  spanOfPeriod,
  timedPeriod,
  wholeDays,
  type Period,
} from '@/src/lib/absence-times';
import { affectedBookings, bookingsDuring } from '@/src/lib/affected';
import { haptics } from '@/src/lib/haptics';
import { bookableBarbers } from '@/src/lib/lookups';
import { toast, toastError } from '@/src/lib/toast';
import { deleteAbsence } from '@/src/services/absences';
import { currentBook, newId, now, save } from '@/src/services/device';

export interface AbsenceValues {
  /** Null closes the shop. */
  memberId: string | null;
  period: Period;
  label: string;
}

/** What the link that opened the form suggests. Any of it may be nonsense. */
export type AbsenceHints = Partial<
  Record<'memberId' | 'start' | 'day', string>
>;

interface AbsenceForm {
  control: Control<AbsenceValues>;
  /** What saving would do, in a line. */
  effect: string;
  submit: () => void;
  remove: () => void;
}

const schema = z.object({
  memberId: newAbsence.shape.memberId,
  period: z.custom<Period>(),
  label: newAbsence.shape.label.unwrap(),
});

/** The rules name the end; the form has one field for both ends. */
function atPeriod(error: unknown): never {
  throw error instanceof Refusal && error.field === 'end'
    ? invalid(error.message, 'period')
    : error;
}

const effectOn = (count: number): string =>
  count ? t('absences.toSort', { count }) : t('absences.noneToSort');

function startHint(start: string | undefined): number | undefined {
  const at = new Date(Number(start));
  return at.getUTCFullYear() > 2000 && at.getUTCFullYear() < 2200
    ? at.getTime()
    : undefined;
}

function suggested(book: Book, hints: AbsenceHints): AbsenceValues {
  const zone = book.shop.timeZone;
  const barbers = bookableBarbers(book);
  const barber =
    barbers.find(({ id }) => id === hints.memberId) ??
    barbers.find(({ id }) => id === book.me.id);
  const day = daySchema.safeParse(hints.day).data;
  const tapped = startHint(hints.start);
  const start = tapped ?? Math.ceil(now() / GRID) * GRID;
  return {
    memberId: barber?.id ?? null,
    period:
      !tapped && day && day !== dayOf(now(), zone)
        ? wholeDays(day, day)
        : timedPeriod({ start, end: start + HOUR }, zone),
    label: '',
  };
}

export function useAbsenceForm(
  absence: Absence | undefined,
  hints: AbsenceHints,
): AbsenceForm {
  const book = useBook((whole) => whole);
  const zone = book.shop.timeZone;
  const [id] = useState(() => absence?.id ?? newId());
  const [opened] = useState(absence);
  const [defaultValues] = useState<AbsenceValues>(() =>
    absence
      ? {
          memberId: absence.memberId,
          period: periodOf(spanOf(absence), zone),
          label: absence.label,
        }
      : suggested(book, hints),
  );
  const { control, dirty, submit } = useZodForm(schema, defaultValues);
  const leave = useLeaveGuard(dirty);
  const [memberId, period] = useWatch({
    control,
    name: ['memberId', 'period'],
  });
  const span = spanOfPeriod(period, zone);
  const affected = bookingsDuring(book, useNow(), { memberId, ...span });
  useHoldTexts();

  const store = async ({ label }: AbsenceValues): Promise<void> => {
    const times = { start: iso(span.start), end: iso(span.end) };
    const retimed = opened && Object.keys(differences(opened, times)).length;
    // The server merges field by field, so the two ends travel together.
    const fields = opened
      ? {
          patch: {
            ...differences(opened, { memberId, label }),
            ...(retimed ? times : {}),
          },
        }
      : { create: { memberId, label, ...times } };
    if (dirty || !opened)
      await save([{ table: 'absences', id, ...fields }]).catch(atPeriod);
    haptics.success();
    const params = { absenceId: id };
    if (affectedBookings(currentBook(), now(), params).length)
      return leave(() => router.replace({ pathname: '/affected', params }));
    toast(t('absences.saved'));
    leave();
  };

  return {
    control,
    effect:
      span.end > span.start
        ? effectOn(affected.length)
        : t('absences.backwards'),
    submit: submit(store),
    remove: () =>
      void (opened && deleteAbsence(opened).then(() => leave(), toastError)),
  };
}
